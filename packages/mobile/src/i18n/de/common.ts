// German texts that several screens share.

import type * as english from '../en/common';

export const common: typeof english.common = {
  appName: 'Ortolo',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  retry: 'Erneut versuchen',
  signIn: 'Anmelden',
  loading: 'Wird geladen',
  callSupport: 'Hotline anrufen',
  from: 'Von',
  to: 'Nach',
  passengerCount_one: '{{count}} Person',
  passengerCount_other: '{{count}} Personen',
  decrease: 'Weniger: {{label}}',
  increase: 'Mehr: {{label}}',
  tabs: { home: 'Start', trips: 'Fahrten', profile: 'Profil' },
  offline: {
    title: 'Offline',
    message: 'Bitte Verbindung prüfen.',
    rideMessage: 'Ihre Fahrt bleibt gebucht.',
  },
  map: {
    recenter: 'Karte zentrieren',
    toggleSheet: 'Details ein- oder ausblenden',
  },
  discard: {
    title: 'Eingaben verwerfen?',
    message: 'Ihre Eingaben wurden noch nicht gespeichert.',
    confirm: 'Verwerfen',
    keep: 'Weiter bearbeiten',
  },
  crash: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Ihre Buchungen und Zahlungen sind nicht betroffen. Starten Sie die App neu.',
    restart: 'Ortolo neu starten',
  },
};

export const errors: typeof english.errors = {
  title: 'Laden fehlgeschlagen',
  offlineTitle: 'Sie sind offline',
  offline: 'Ortolo ist nicht erreichbar. Bitte prüfen Sie Ihre Verbindung.',
  unexpected:
    'Bei uns ist ein Fehler aufgetreten. Bitte versuchen Sie es erneut.',
  rate_limited: 'Zu viele Versuche. Bitte warten Sie einen Moment.',
  not_found: 'Dieser Eintrag ist nicht mehr verfügbar.',
  validation_failed: 'Bitte prüfen Sie Ihre Eingaben.',
  dispatch_unavailable:
    'Unsere Leitstelle ist gerade nicht erreichbar. Bitte versuchen Sie es gleich noch einmal.',
  processor_unavailable:
    'Kartenzahlungen sind gerade nicht möglich. Bitte versuchen Sie es gleich noch einmal.',
  mail_unavailable:
    'Wir können gerade keine E-Mails senden. Bitte versuchen Sie es gleich noch einmal.',
};

export const format: typeof english.format = {
  today: 'Heute',
  yesterday: 'Gestern',
  tomorrow: 'Morgen',
  shortDate: 'ddd, D. MMM',
  day: 'dddd, D. MMMM',
  fullDate: 'D. MMMM YYYY',
  minutes: '{{minutes}}\u00a0Min.',
  percent: '{{value}}\u00a0%',
};
