// German texts of the Profile tab and its screens. Long words have a soft
// hyphen (U+00AD), since at 200% text size they exceed a line.

import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  title: 'Profil',
  edit: 'Ändern',
  tooLong: 'Bitte verwenden Sie höchstens {{maxLength}} Zeichen.',
  guest: {
    title: 'Sie sind als Gast unterwegs',
    message: 'Melden Sie sich an, um Fahrten zu buchen und Orte zu speichern.',
  },
  contact: {
    title: 'Profil bearbeiten',
    name: 'Name',
    nameRequired: 'Bitte geben Sie Ihren Namen ein.',
    phone: 'Telefonnummer',
    phoneHint: 'Wir rufen nur wegen einer Fahrt an.',
    phoneRequired: 'Bitte geben Sie Ihre Telefonnummer ein.',
    phoneInvalid: 'Bitte prüfen Sie Nummer und Vorwahl.',
    emailNote:
      'Mit dieser Adresse melden Sie sich an. Dorthin senden wir auch Ihre Belege.',
  },
  savedPlaces: {
    title: 'Gespeicherte Orte',
    emptyTitle: 'Zuhause oder Arbeit hinzufügen',
    emptyMessage:
      'Speichern Sie Ihre häufigsten Ziele, dann ist eine Fahrt im Nu gebucht.',
    add: 'Ort hinzufügen',
    addTitle: 'Ort speichern',
    label: 'Name des Ortes',
    labelPlaceholder: 'z. B. Sport',
    labelRequired: 'Bitte geben Sie dem Ort einen Namen.',
    limitReached:
      'Ihre Liste ist voll. Löschen Sie einen gespeicherten Ort, um Platz zu schaffen.',
    renameTitle: 'Ort umbenennen',
    renamePlace: '{{label}} umbenennen, {{address}}',
    deletePlace: '{{label}} löschen',
    deleteTitle: '„{{label}}“ löschen?',
    deleteMessage: '{{address}} wird in der Suche nicht mehr vorgeschlagen.',
    delete: 'Ort löschen',
  },
  paymentMethods: {
    title: 'Zahlungs\u00admittel',
    emptyTitle: 'Noch keine Karte',
    emptyMessage:
      'Hinterlegen Sie eine Kredit- oder Debitkarte, dann geht das Buchen schneller.',
    default: 'Standard',
    note: 'Der Fahrpreis wird bei der Buchung auf Ihrer Standardkarte reserviert und nach der Fahrt abgebucht.',
    removeCard: '{{card}} entfernen',
    removeTitle: 'Karte entfernen?',
    removeMessage:
      '{{card}} wird entfernt. Eine bereits gebuchte Fahrt wird noch über diese Karte abgerechnet.',
    removeLink: 'Entfernen',
    remove: 'Karte entfernen',
  },
  language: {
    title: 'Sprache',
    names: { de: 'Deutsch', en: 'Englisch' },
    note: 'Gilt auch für Ihre E-Mails und Belege.',
  },
  notifications: {
    title: 'Mitteilungen',
    on: 'An',
    off: 'Aus',
    rideUpdates: {
      title: 'Fahrtstatus',
      description: 'Wenn Ihr Shuttle unterwegs ist, ankommt oder ausfällt',
    },
    delays: {
      title: 'Verspä\u00adtungen',
      description:
        'Wenn sich Ihr Ausstieg um 5\u00a0Minuten oder mehr verschiebt',
    },
    reminders: {
      title: 'Erinnerung',
      description: 'Wenn es Zeit ist, zum Haltepunkt zu gehen',
    },
    note: 'Buchungs\u00adbestätigungen und Belege erhalten Sie immer per E-Mail.',
    deniedTitle: 'Mitteilungen sind blockiert',
    deniedMessage: 'Erlauben Sie sie in den Einstellungen Ihres Telefons.',
    openSettings: 'Einstellungen öffnen',
    undeterminedMessage: 'Für Mitteilungen braucht Ortolo Ihre Erlaubnis.',
    allow: 'Mitteilungen erlauben',
  },
  appearance: {
    title: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
    note: '„System“ folgt der Einstellung Ihres Telefons.',
  },
  help: {
    title: 'Hilfe und Rechtliches',
    contact: 'Kontakt',
    sendEmail: 'E-Mail schreiben',
    legal: 'Rechtliches',
    version: 'Version {{version}}',
  },
  legal: {
    terms: 'Nutzungs\u00adbedingungen',
    privacy: 'Datenschutz\u00adhinweise',
    imprint: 'Impressum',
    credits: 'Karten\u00adnachweis',
    operator: 'Betreiber',
    areaData: 'Karte, Adressen und Fußwege',
    onlineMap: 'Online-Karte',
    onlineMapCredit: '© Mapbox (mapbox.com/about/maps) © OpenStreetMap',
    licence: 'OpenStreetMap-Lizenz',
    licenceText:
      'Die Daten von OpenStreetMap stehen unter der Open Database License: openstreetmap.org/copyright',
  },
  account: {
    title: 'Daten und Konto',
    crashReports: 'Fehler\u00adberichte senden',
    crashReportsDescription:
      'Hilft uns, Fehler zu beheben. Berichte enthalten nie Adressen, Standorte oder Zahlungsdaten.',
    export: 'Daten exportieren',
    exportDescription:
      'Der Export enthält Profil, Orte, Fahrten und Belege in einer Datei.',
    exporting: 'Datei wird erstellt …',
    delete: 'Konto löschen',
    deleteDescription: 'Löscht Ihre persönlichen Daten endgültig.',
    deleteTitle: 'Konto löschen?',
    deleteMessage:
      'Wir löschen Ihr Profil, Ihre Orte und Karten sowie die Adressen Ihrer Fahrten. Belege bewahren wir wie gesetzlich verlangt auf, ohne Ihren Namen. Das lässt sich nicht rückgängig machen.',
    deleteConfirm: 'Endgültig löschen',
    deleteCancel: 'Konto behalten',
    blockedTitle: 'Ihre Fahrt läuft noch',
    blockedMessage:
      'Sie können Ihr Konto löschen, sobald die Fahrt beendet oder storniert ist.',
    showRide: 'Fahrt anzeigen',
    deleted: 'Ihr Konto wurde gelöscht',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    activeRide:
      'Ihre Fahrt bleibt gebucht. Shuttle und Fahrtstatus sehen Sie aber erst wieder, wenn Sie angemeldet sind.',
    queuedRating:
      'Ihre Bewertung wurde noch nicht gesendet. Sie geht verloren, wenn Sie sich jetzt abmelden.',
    confirm: 'Trotzdem abmelden',
    cancel: 'Angemeldet bleiben',
  },
};
