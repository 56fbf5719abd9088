// German texts of Home, address search, offers and mobility needs.

import type { booking as english } from '../en/booking';

export const booking: typeof english = {
  currentLocation: 'Aktueller Standort',
  nearPlace: 'Nähe {{name}}',
  swap: 'Start und Ziel tauschen',
  placeholder: { origin: 'Start eingeben', destination: 'Ziel eingeben' },
  home: {
    title: 'Wohin geht’s?',
    clear: 'Löschen',
    clearTrip: 'Start und Ziel löschen',
    showOffers: 'Angebote anzeigen',
    locate: 'Meinen Standort anzeigen',
    guestTitle: 'Zum Buchen anmelden',
    guestMessage: 'Preise sehen Sie auch ohne Konto.',
  },
  shortcuts: {
    label: { home: 'Zuhause', work: 'Arbeit' },
    addAddress: 'Hinzufügen',
    add: {
      home: 'Zuhause hinzufügen',
      work: 'Arbeit hinzufügen',
      both: 'Zuhause oder Arbeit hinzufügen',
    },
    addHint: 'Dann genügt ein Fingertipp.',
  },
  service: {
    openUntil: 'In Betrieb bis {{time}}',
    alwaysOpen: 'Rund um die Uhr in Betrieb',
    closed: 'Betriebspause',
    closedTitle: 'Außerhalb der Betriebszeit',
    nextService: 'Betriebsbeginn: {{time}} Uhr',
    noNextService: 'Zurzeit fahren keine Shuttles.',
  },
  location: {
    undetermined: {
      title: 'Standort verwenden',
      message: 'Für den nächsten Haltepunkt.',
    },
    denied: {
      title: 'Standort deaktiviert',
      message: 'Aktivieren oder Start eingeben.',
    },
    unavailable: {
      title: 'Standort nicht gefunden',
      message: 'Bitte geben Sie Ihren Start ein.',
    },
    outside: {
      title: 'Nicht im Bediengebiet',
      message: 'Wählen Sie einen Start in {{area}}.',
    },
  },
  problem: {
    outsideTitle: 'Außerhalb des Bediengebiets',
    outside: {
      origin: 'Ihr Start liegt nicht im Bediengebiet {{area}}.',
      destination: 'Ihr Ziel liegt nicht im Bediengebiet {{area}}.',
    },
    tooShortTitle: 'Das sind nur ein paar Schritte',
    tooShort: 'Zwischen Start und Ziel müssen mindestens {{distance}} liegen.',
    noStopTitle: 'Kein Haltepunkt in der Nähe',
    noStop: {
      origin: 'Von Ihrem Start ist kein Haltepunkt zu Fuß erreichbar.',
      destination: 'Ihr Ziel ist von keinem Haltepunkt zu Fuß erreichbar.',
    },
    stepFreeOnly: 'Wir haben nur stufenfreie Wege geprüft.',
    change: { origin: 'Start ändern', destination: 'Ziel ändern' },
  },
  search: {
    title: {
      origin: 'Start',
      destination: 'Ziel',
      savedPlace: 'Ort speichern',
    },
    label: 'Adresse oder Ort',
    clear: 'Eingabe löschen',
    chooseOnMap: 'Auf der Karte wählen',
    saved: 'Gespeicherte Orte',
    recent: 'Zuletzt gewählt',
    results: 'Ergebnisse',
    resultCount_one: '{{count}} Ergebnis',
    resultCount_other: '{{count}} Ergebnisse',
    kind: { street: 'Straße', stop: 'Haltestelle', station: 'Bahnhof' },
    noResultsTitle: 'Nichts gefunden',
    noResults:
      'Zu „{{text}}“ gibt es in {{area}} keinen Treffer. Prüfen Sie die Schreibweise oder wählen Sie den Ort auf der Karte.',
    introTitle: 'In {{area}} suchen',
    intro:
      'Geben Sie Straße und Hausnummer, eine Haltestelle oder einen Ort ein.',
  },
  pin: {
    hint: 'Ort auf der Karte markieren',
    resolving: 'Adresse wird gesucht …',
    unknownAddress: 'Die Adresse ließ sich nicht ermitteln.',
    outside: 'Bitte innerhalb der blauen Linie wählen.',
    confirm: {
      origin: 'Start übernehmen',
      destination: 'Ziel übernehmen',
      savedPlace: 'Ort übernehmen',
    },
  },
  offers: {
    title: 'Angebote',
    validFor: 'Gilt noch {{countdown}}',
    searching: 'Suche läuft …',
    locating: 'Ortung läuft …',
    passengers: 'Personen',
    book: 'Weiter',
    pickupIn: 'Abholung in {{duration}}',
    pickupNow: 'Abholung jetzt',
    summary: 'An {{time}} · {{duration}} zu Fuß',
    count_one: '{{count}} Angebot gefunden',
    count_other: '{{count}} Angebote gefunden',
    expired: 'Angebot abgelaufen. Bitte neu wählen.',
    noVehicleTitle: 'Gerade kein Fahrzeug frei',
    noVehicle:
      'Alle Shuttles sind unterwegs. Bitte versuchen Sie es in ein paar Minuten erneut.',
    noSuitableVehicle:
      'Gerade ist kein Shuttle mit dieser Ausstattung frei: {{needs}}. Bitte versuchen Sie es in ein paar Minuten erneut.',
    unavailableTitle: 'Gerade keine Angebote',
    noLocationTitle: 'Standort nicht gefunden',
    noLocation: 'Geben Sie stattdessen eine Adresse ein.',
  },
  itinerary: {
    walk: '{{duration}} zu Fuß · {{distance}}',
    ride: 'Sammelfahrt · ca. {{duration}}',
    finalWalk: 'Dann {{duration}} zu Fuß · {{distance}}',
  },
  offline: {
    title: 'Buchung nur online möglich',
    message: 'Hilfe unter {{phone}}',
  },
  needs: {
    title: 'Mobilitäts\u00adbedarf',
    profileIntro:
      'Wir wählen Haltepunkte, Fußwege und Shuttles passend für Sie aus. Beim Buchen können Sie das für einzelne Fahrten ändern.',
    tripIntro: 'Gilt nur für diese Fahrt.',
    apply: 'Übernehmen',
    vehicleSection: 'Im Shuttle',
    walkSection: 'Auf dem Fußweg',
    wheelchair: 'Rollstuhl\u00adplatz',
    wheelchairHint: 'Shuttle mit Rampe',
    childSeats: 'Kindersitze',
    childSeatsHint: 'Kinder zählen als Personen',
    childSeatCount_one: '{{count}} Kindersitz',
    childSeatCount_other: '{{count}} Kindersitze',
    stepFree: 'Stufenfreie Wege',
    stepFreeHint: 'Keine Treppen auf dem Weg',
    stepFreeImplied: 'Mit Rollstuhlplatz immer aktiv',
    slowWalking: 'Mehr Zeit zu Fuß',
    slowWalkingHint: 'Für ein ruhigeres Tempo',
  },
};
