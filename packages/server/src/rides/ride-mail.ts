// The e-mails about a ride, in German and English.
import type { MailFormatter } from '../mail/mail-format.js';
import type { MailRow } from '../mail/mail-layout.js';
import type { MailBody } from '../users/user-mail.service.js';
import type { RideRecord } from './ride-reader.repository.js';

const ENGLISH_TEXTS = {
  confirmation: {
    subject: 'Your ride is booked',
    introduction:
      'Please be at your stop when the pickup window starts. The app guides you there.',
    paymentNote:
      'The fare includes VAT. It is reserved on your card and charged after the ride.',
    cancellationNote:
      'You can cancel in the app for free until your vehicle is approaching, and in any case until {time}. A later cancellation or a missed ride costs the full fare.',
  },
  operatorCancellation: {
    subject: 'Your ride was cancelled',
    introduction:
      'We are sorry: we had to cancel your ride. You can book a new one in the app.',
    paymentNote:
      'You pay nothing for this ride. We release the amount reserved on your card, or refund it if it was already charged.',
  },
  origin: 'From',
  destination: 'To',
  pickupStop: 'Pickup stop',
  pickupWindow: 'Pickup',
  dropoffStop: 'Drop-off stop',
  arrival: 'Est. arrival',
  passengers: 'Passengers',
  fare: 'Fare',
  card: 'Card',
};

const GERMAN_TEXTS: typeof ENGLISH_TEXTS = {
  confirmation: {
    subject: 'Ihre Fahrt ist gebucht',
    introduction:
      'Bitte seien Sie zu Beginn des Abholfensters an Ihrer Haltestelle. Die App zeigt Ihnen den Weg.',
    paymentNote:
      'Der Fahrpreis enthält die MwSt. Er ist auf Ihrer Karte reserviert und wird nach der Fahrt abgebucht.',
    cancellationNote:
      'Sie können in der App kostenlos stornieren, bis Ihr Fahrzeug in der Anfahrt ist, in jedem Fall aber bis {time} Uhr. Bei späterer Stornierung oder Nichterscheinen fällt der volle Fahrpreis an.',
  },
  operatorCancellation: {
    subject: 'Ihre Fahrt wurde storniert',
    introduction:
      'Leider mussten wir Ihre Fahrt stornieren. In der App können Sie eine neue Fahrt buchen.',
    paymentNote:
      'Für diese Fahrt zahlen Sie nichts. Wir geben den reservierten Betrag frei oder erstatten ihn, falls er bereits abgebucht wurde.',
  },
  origin: 'Von',
  destination: 'Nach',
  pickupStop: 'Einstieg',
  pickupWindow: 'Abholung',
  dropoffStop: 'Ausstieg',
  arrival: 'Ankunft ca.',
  passengers: 'Fahrgäste',
  fare: 'Fahrpreis',
  card: 'Karte',
};

const TEXTS = { de: GERMAN_TEXTS, en: ENGLISH_TEXTS };

function createTripRows(
  { ride, itinerary }: RideRecord,
  formatter: MailFormatter
): MailRow[] {
  const texts = TEXTS[formatter.language];
  return [
    { label: texts.origin, value: itinerary.originAddress },
    { label: texts.destination, value: itinerary.destAddress },
    {
      label: texts.pickupWindow,
      value: `${formatter.formatDateTime(ride.pickupFrom)}–${formatter.formatTime(ride.pickupTo)}`,
    },
    { label: texts.pickupStop, value: itinerary.pickupStop.name },
  ];
}

export function composeConfirmationMail(
  record: RideRecord,
  freeCancellationEnd: Date,
  formatter: MailFormatter
): MailBody {
  const { ride, itinerary, payment } = record;
  const texts = TEXTS[formatter.language];
  const { subject, introduction, paymentNote, cancellationNote } =
    texts.confirmation;
  return {
    subject: `${subject}: ${formatter.formatDateTime(ride.pickupFrom)}`,
    heading: subject,
    introduction,
    rows: [
      ...createTripRows(record, formatter),
      { label: texts.dropoffStop, value: itinerary.dropoffStop.name },
      {
        label: texts.arrival,
        value: formatter.formatTime(ride.bookedDropoffEta),
      },
      { label: texts.passengers, value: String(ride.passengers) },
      {
        label: texts.fare,
        value: formatter.formatMoney(ride.fareCents, ride.currency),
      },
      { label: texts.card, value: `•••• ${payment.methodLast4}` },
    ],
    notes: [
      paymentNote,
      cancellationNote.replace(
        '{time}',
        formatter.formatTime(freeCancellationEnd)
      ),
    ],
  };
}

export function composeOperatorCancellationMail(
  record: RideRecord,
  formatter: MailFormatter
): MailBody {
  const { subject, introduction, paymentNote } =
    TEXTS[formatter.language].operatorCancellation;
  return {
    subject: `${subject}: ${formatter.formatDateTime(record.ride.pickupFrom)}`,
    heading: subject,
    introduction,
    rows: createTripRows(record, formatter),
    notes: [paymentNote],
  };
}
