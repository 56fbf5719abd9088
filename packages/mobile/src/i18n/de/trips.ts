// German texts of Trips and Trip detail.

import type { trips as english } from '../en/trips';

export const trips: typeof english = {
  title: 'Fahrten',
  upcoming: 'Anstehend',
  empty: {
    title: 'Noch keine Fahrten – wohin geht’s?',
    message: 'Hier finden Sie später Ihre Fahrten und Belege.',
    action: 'Fahrt planen',
  },
  guest: {
    title: 'Alle Fahrten im Blick',
    message:
      'Melden Sie sich an, um zu buchen und hier Ihre Fahrten und Belege zu sehen.',
  },
  summary:
    '{{time}}, {{status}}, von {{origin}} nach {{destination}}, {{fare}}',
  status: {
    requested: 'Nicht gebucht',
    booked: 'Gebucht',
    vehicle_approaching: 'In Anfahrt',
    on_board: 'Unterwegs',
    completed: 'Beendet',
    cancelled: 'Storniert',
    no_show: 'Verpasst',
    refunded: 'Erstattet',
  },
  timeline: {
    booked: 'Gebucht',
    route: '{{origin}} nach {{destination}}',
    pickup: 'Abholung',
    pickedUp: 'Eingestiegen',
    dropoff: 'Ausstieg',
    droppedOff: 'Ausgestiegen',
    cancelledByRider: 'Von Ihnen storniert',
    cancelledByOperator: 'Vom Betreiber storniert',
    noShow: 'Abholung verpasst',
  },
  payment: {
    reserved: '{{amount}} reserviert',
    reservedDetail: 'Auf {{card}}. Abbuchung nach der Fahrt.',
    due: '{{amount}} werden abgebucht',
    dueDetail: 'Von {{card}}. Ihr Beleg folgt per E-Mail.',
    free: 'Keine Kosten',
    freeDetail: 'Der auf {{card}} reservierte Betrag wird freigegeben.',
  },
  receipt: {
    title: { payment: 'Beleg {{number}}', refund: 'Erstattung {{number}}' },
    service: {
      ride: 'Fahrpreis, netto',
      late_cancellation: 'Stornogebühr, netto',
      no_show: 'Verpasste Abholung, netto',
    },
    vat: 'MwSt. {{percent}}',
    total: {
      payment: 'Bezahlt mit {{card}}',
      refund: 'Erstattet auf {{card}}',
    },
    issuedOn: 'Ausgestellt am',
    serviceDate: 'Shuttlefahrt am',
    corrects: 'Korrektur zu Beleg',
    share: 'Teilen',
    shareName: '{{title}} teilen',
  },
  followRide: 'Fahrt verfolgen',
  rideAgain: 'Erneut fahren',
  rideBack: 'Rückfahrt',
};
