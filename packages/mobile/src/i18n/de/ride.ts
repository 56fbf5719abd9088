// German texts of the active ride and its notifications.

import type { ride as english } from '../en/ride';

export const ride: typeof english = {
  status: {
    walk: '{{minutes}} Fußweg',
    walkDetail: 'bis {{stop}} · {{distance}}',
    atStop: 'Am Haltepunkt',
    waitAt: 'Einstieg: {{stop}}',
    untilPickup: 'bis Abholung',
    pickupNow: 'Jetzt',
    pickupWindowOpen: 'Abholzeit',
    arrivingIn: 'Kommt in {{minutes}}',
    arrivingNow: 'Kommt jetzt',
    arrivingAbout: 'Kommt gegen {{time}}',
    arrived: 'Ihr Shuttle ist da',
    waitsUntil: 'Wartet bis {{time}} Uhr: {{stop}}',
    dropoffIn: 'Ausstieg in {{minutes}}',
    dropoffNow: 'Ausstieg jetzt',
    dropoffAbout: 'Ausstieg gegen {{time}}',
    dropoffDetail: '{{time}} Uhr · {{stop}}',
    almostThere: 'Fast am Ziel',
    finalWalkDetail: '{{minutes}} Fußweg bis {{destination}} · {{distance}}',
    atDestination: 'Sie sind am Ziel',
    onTime: 'Pünktlich',
    positionDelayed: 'Position verzögert',
    lastUpdateSeconds: 'Zuletzt vor {{count}} Sekunden aktualisiert',
    lastUpdateMinutes: 'Zuletzt vor {{count}} Minuten aktualisiert',
  },
  ended: {
    cancelledByRider: {
      title: 'Fahrt storniert',
      detail: 'Sie haben Ihre Fahrt mit dem Ziel {{destination}} storniert.',
    },
    cancelledByOperator: {
      title: 'Ihre Fahrt fällt aus',
      detail:
        'Wir mussten Ihre Fahrt mit dem Ziel {{destination}} leider stornieren.',
    },
    noShow: {
      title: 'Shuttle verpasst',
      detail:
        'Ihr Shuttle hat am Haltepunkt {{stop}} gewartet und musste weiterfahren.',
    },
    bookAgain: 'Erneut buchen',
  },
  card: { label: 'Ihre Fahrt', hint: 'Öffnet Ihre Fahrt' },
  map: {
    yourStop: 'Ihr Haltepunkt · {{time}}',
    now: 'Jetzt',
    waiting: 'Wartet auf Sie',
  },
  pickupWindow: 'Abholung {{window}}',
  vehicle: 'Ihr Shuttle: {{description}}, Kennzeichen {{plate}}',
  timeline: {
    pickedUp: 'Eingestiegen',
    dropoffStop: 'Ihr Ausstieg',
    walk: '{{minutes}} Fußweg · {{distance}}',
  },
  poolingNote: 'Route für Mitfahrende angepasst, {{change}}',
  walk: {
    allSteps: 'Alle Schritte',
    stepsTitle: 'Fußweg bis {{target}}',
    remaining: 'Noch {{minutes}} · {{distance}}',
    next: 'Gleich',
    showDirections: 'Wegbeschreibung anzeigen',
    distanceToStop: '{{distance}} zum Haltepunkt · {{minutes}}',
    inDistance: 'in {{distance}}',
    forDistance: '{{distance}} weit',
    then: 'dann {{distance}}',
    returnToRoute: 'Zurück zur Route gehen',
    distanceToRoute: '{{distance}} entfernt',
    arrive: 'Ankunft: {{target}}',
    onto: '{{instruction}} auf {{street}}',
    departOn: 'Start auf {{street}}',
    maneuvers: {
      depart: 'Losgehen',
      straight: 'Geradeaus',
      slight_left: 'Leicht links',
      left: 'Nach links',
      sharp_left: 'Scharf links',
      slight_right: 'Leicht rechts',
      right: 'Nach rechts',
      sharp_right: 'Scharf rechts',
      u_turn: 'Umkehren',
      stairs: 'Treppe nehmen',
    },
  },
  location: {
    title: 'Meinen Standort zeigen',
    undetermined: 'Die Wegführung folgt Ihnen beim Gehen',
    denied: 'Zugriff in den Einstellungen erlauben',
  },
  payment: {
    reserved: '{{amount}} reserviert auf {{card}}',
    paid: '{{amount}} bezahlt',
    receiptSent: 'Beleg per E-Mail gesendet',
    due: '{{amount}} werden abgebucht',
    free: 'Keine Kosten',
    releasing: '{{amount}} auf {{card}} werden freigegeben',
    released: '{{amount}} auf {{card}} freigegeben',
    refunding: '{{amount}} werden erstattet',
    refunded: '{{amount}} erstattet',
  },
  cancel: {
    action: 'Fahrt stornieren',
    title: 'Fahrt stornieren?',
    freeMessage:
      'Die Stornierung ist kostenlos. Wir geben die reservierten {{amount}} wieder frei.',
    feeMessage:
      'Ihr Shuttle ist schon unterwegs. Deshalb berechnen wir den vollen Fahrpreis.',
    fee: 'Stornogebühr',
    feeChangedTitle: 'Die Gebühr hat sich geändert',
    feeChangedMessage:
      'Ihre Fahrt ist noch gebucht. Bitte bestätigen Sie erneut.',
    confirmFree: 'Kostenlos stornieren',
    confirmWithFee: 'Für {{fee}} stornieren',
    keep: 'Fahrt behalten',
    tooLate: 'Diese Fahrt kann nicht mehr storniert werden',
    offline: 'Offline können Sie nicht stornieren. Rufen Sie uns an: {{phone}}',
  },
  announcements: {
    walk: 'Ihre Fahrt ist gebucht. Gehen Sie zum Haltepunkt {{pickupStop}}.',
    approach: 'Ihr Shuttle ist unterwegs zum Haltepunkt {{pickupStop}}.',
    arrived: 'Ihr Shuttle wartet am Haltepunkt {{pickupStop}}.',
    onBoard: 'Sie sind eingestiegen. Ihr Ausstieg ist {{dropoffStop}}.',
    droppedOff: 'Sie sind ausgestiegen. Weiter zu Fuß bis {{destination}}.',
    cancelledByRider: 'Ihre Fahrt ist storniert.',
    cancelledByOperator:
      'Wir mussten Ihre Fahrt stornieren. Sie zahlen nichts.',
    noShow: 'Ihr Shuttle ist ohne Sie weitergefahren.',
    pickup_zero: 'Ihr Shuttle kommt jetzt.',
    pickup_one: 'Ihr Shuttle kommt in einer Minute.',
    pickup_other: 'Ihr Shuttle kommt in {{count}} Minuten.',
    dropoff_zero: 'Bitte machen Sie sich zum Aussteigen bereit.',
    dropoff_one: 'Ausstieg in einer Minute.',
    dropoff_other: 'Ausstieg in {{count}} Minuten.',
  },
  notifications: {
    reminder: {
      title: 'Jetzt zum Haltepunkt losgehen',
      body: '{{minutes}} Fußweg bis {{pickupStop}}. Abholung {{window}} Uhr.',
    },
    booked: {
      title: 'Ihre Fahrt ist gebucht',
      body: 'Abholung {{window}} Uhr am Haltepunkt {{pickupStop}}.',
    },
    vehicle_assigned: {
      title: 'Ihr Shuttle steht fest',
      body: '{{vehicle}}. Abholung {{window}} Uhr am Haltepunkt {{pickupStop}}.',
    },
    vehicle_approaching: {
      title: 'Ihr Shuttle ist unterwegs',
      body: '{{vehicle}}. Bitte seien Sie um {{pickupTime}} Uhr am Haltepunkt {{pickupStop}}.',
    },
    vehicle_arrived: {
      title: 'Ihr Shuttle ist da',
      body: '{{vehicle}}. Es wartet bis {{waitTime}} Uhr am Haltepunkt {{pickupStop}}.',
    },
    boarded: {
      title: 'Willkommen an Bord',
      body: 'Ausstieg gegen {{dropoffTime}} Uhr am Haltepunkt {{dropoffStop}}.',
    },
    dropoff_eta_changed: {
      title: 'Neue Ankunftszeit {{dropoffTime}} Uhr',
      body: '$t(ride.poolingNote)',
    },
    completed: {
      title: 'Fast am Ziel',
      body: 'Wir zeigen Ihnen den Fußweg bis {{destination}}.',
    },
    cancelled: {
      title: 'Ihre Fahrt fällt aus',
      body: 'Wir mussten Ihre Fahrt mit dem Ziel {{destination}} leider stornieren. Sie zahlen nichts.',
    },
    no_show: {
      title: 'Shuttle verpasst',
      body: 'Ihr Shuttle hat am Haltepunkt {{pickupStop}} gewartet und musste weiterfahren.',
    },
    refunded: {
      title: '{{fare}} erstattet',
      body: 'Wir haben Ihre Fahrt mit dem Ziel {{destination}} erstattet.',
    },
  },
};
