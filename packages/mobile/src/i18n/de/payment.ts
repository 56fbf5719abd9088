// German texts of paying for a ride and of adding a card.

import type { payment as english } from '../en/payment';

export const payment: typeof english = {
  title: 'Prüfen und buchen',
  ride: 'Ihre Fahrt',
  method: 'Zahlungsmittel',
  cardExpiry: 'Gültig bis {{expiry}}',
  change: 'Ändern',
  changeCard: 'Zahlungsmittel ändern',
  chooseCard: 'Karte wählen',
  addCard: 'Karte hinzufügen',
  noCardTitle: 'Noch keine Karte',
  noCard: 'Zum Buchen brauchen Sie eine Karte.',
  cancellationTerms_one:
    'Kostenlos stornierbar innerhalb von {{count}}\u00a0Minute oder solange Ihr Shuttle noch nicht unterwegs ist. Danach gilt der volle Fahrpreis.',
  cancellationTerms_other:
    'Kostenlos stornierbar innerhalb von {{count}}\u00a0Minuten oder solange Ihr Shuttle noch nicht unterwegs ist. Danach gilt der volle Fahrpreis.',
  total: 'Gesamt · {{passengers}}',
  totalDetail: 'Inkl. {{percent}} MwSt. Fällig nach der Fahrt.',
  pay: 'Zahlungspflichtig buchen',
  payHyphenated: 'Zahlungs\u00adpflichtig buchen',
  paying: 'Fahrt wird gebucht …',
  checking: {
    title: 'Buchung wird geprüft',
    message:
      'Wir klären, ob Ihre Buchung angekommen ist. Sie zahlen nicht doppelt, auch wenn Sie die App schließen.',
    support: 'Dauert es zu lange? Hilfe gibt es unter {{phone}}.',
  },
  declined: {
    title: 'Karte abgelehnt',
    useAnotherCard: 'Andere Karte verwenden',
    insufficient_funds: 'Die Karte ist nicht ausreichend gedeckt.',
    card_expired: 'Die Karte ist abgelaufen.',
    card_declined: 'Ihre Bank hat die Karte abgelehnt.',
    invalid_card: 'Ihre Bank kennt diese Kartendaten nicht.',
  },
  notBooked: 'Fahrt nicht gebucht',
  notCharged: 'Es wurde nichts abgebucht.',
  refused: 'Dieses Shuttle kann Sie leider nicht mehr mitnehmen.',
  cardRemoved:
    'Die Karte ist nicht mehr verfügbar. Bitte wählen Sie eine andere.',
  profileIncomplete: 'Bitte vervollständigen Sie zuerst Ihr Profil.',
  showNewOffers: 'Neue Angebote anzeigen',
  rideActive: {
    title: 'Sie haben schon eine Fahrt',
    message: 'Sobald diese Fahrt beendet ist, können Sie die nächste buchen.',
    show: 'Fahrt anzeigen',
  },
  card: {
    number: 'Kartennummer',
    expiry: 'Gültig bis',
    expiryPlaceholder: 'MM/JJ',
    cvc: 'Prüfnummer',
    cvcPlaceholder: 'CVC',
    holderName: 'Name auf der Karte',
    save: 'Karte speichern',
    privacy:
      'Ihre Kartendaten gehen an unseren Zahlungs\u00addienstleister. Wir speichern nur die letzten vier Ziffern und das Ablaufdatum.',
    limitReached:
      'Mehr Karten lassen sich nicht speichern. Bitte entfernen Sie zuerst eine.',
    errors: {
      numberMissing: 'Bitte geben Sie die Kartennummer ein.',
      numberInvalid: 'Bitte prüfen Sie die Kartennummer.',
      expiryInvalid: 'Bitte als MM/JJ eingeben.',
      expired: 'Die Karte ist abgelaufen.',
      cvcInvalid: 'Bitte die {{size}} Ziffern eingeben.',
      holderNameMissing: 'Bitte geben Sie den Namen ein.',
    },
  },
};
