// Gallery states of Payment confirm and Add card.

import { createSecondCard, RIDE_ID } from '../../fixtures';
import { PAYMENT_ROUTES } from '../../stand-ins/bookingScenario';
import type { ApiErrorDetails } from '../../stand-ins/FakeApiFailure';
import type { GalleryState, Interaction } from '../types';

const cardRoutes: GalleryState['routes'] = [
  { name: 'Tabs' },
  { name: 'AddCard' },
];

async function pressPay({ t, pressButton, waitForText }: Interaction) {
  await waitForText(t('payment.change'));
  await pressButton(
    new RegExp(`${t('payment.pay')}|${t('payment.payHyphenated')}`)
  );
}

function createRefusalState(
  id: string,
  title: string,
  status: number,
  details: ApiErrorDetails
): GalleryState {
  return {
    id: `payment-${id}`,
    title,
    routes: PAYMENT_ROUTES,
    arrange: ({ backend }) => backend.failRoute('POST /rides', status, details),
    interact: pressPay,
  };
}

async function fillCardForm({ t, typeText }: Interaction) {
  await typeText(t('payment.card.number'), '4242424242424242');
  await typeText(t('payment.card.expiry'), '08/2031');
  await typeText(t('payment.card.cvc'), '123');
  await typeText(t('payment.card.holderName'), 'Test Rider');
}

export const states: GalleryState[] = [
  {
    id: 'payment-default-card',
    title: 'Default card',
    isMain: true,
    routes: PAYMENT_ROUTES,
  },
  {
    id: 'payment-order-button',
    title: 'Scrolled to the order button',
    routes: PAYMENT_ROUTES,
    async interact({ t, waitForText, scrollToText }) {
      await waitForText(t('payment.change'));
      await scrollToText(t('common.passengerCount', { count: 1 }));
    },
  },
  {
    id: 'payment-no-card',
    title: 'No card',
    routes: PAYMENT_ROUTES,
    arrange({ backend }) {
      backend.data.paymentMethods = [];
    },
  },
  {
    id: 'payment-choose-card',
    title: 'Choose card',
    routes: PAYMENT_ROUTES,
    arrange: ({ backend }) =>
      void backend.data.paymentMethods.push(createSecondCard()),
    interact: ({ t, pressButton }) => pressButton(t('payment.changeCard')),
  },
  {
    id: 'payment-loading',
    title: 'Loading cards',
    routes: PAYMENT_ROUTES,
    arrange: ({ backend }) => backend.hangRoute('GET /payment-methods'),
  },
  {
    id: 'payment-error',
    title: 'Cards failed to load',
    routes: PAYMENT_ROUTES,
    arrange: ({ backend }) =>
      backend.failRoute('GET /payment-methods', 500, {
        code: 'internal_error',
      }),
    interact: ({ t, waitForText }) => waitForText(t('common.retry')),
  },
  {
    id: 'payment-paying',
    title: 'Paying',
    routes: PAYMENT_ROUTES,
    arrange: ({ backend }) => backend.hangRoute('POST /rides'),
    interact: pressPay,
  },
  {
    ...createRefusalState('checking', 'Checking your booking', 409, {
      code: 'booking_in_progress',
    }),
    isMain: true,
  },
  {
    ...createRefusalState('declined', 'Declined with reason', 422, {
      code: 'declined',
      reason: 'insufficient_funds',
    }),
    isMain: true,
  },
  createRefusalState('refused', 'Booking refused', 409, {
    code: 'booking_refused',
  }),
  createRefusalState('ride-active', 'Ride already active', 409, {
    code: 'ride_already_active',
    rideId: RIDE_ID,
  }),
  createRefusalState('processor-unavailable', 'Processor unavailable', 503, {
    code: 'processor_unavailable',
  }),
  {
    id: 'payment-offline',
    title: 'Offline',
    isOffline: true,
    routes: PAYMENT_ROUTES,
  },
  { id: 'card-empty', title: 'Add card', routes: cardRoutes },
  {
    id: 'card-filled',
    title: 'Filled',
    isMain: true,
    routes: cardRoutes,
    interact: fillCardForm,
  },
  {
    id: 'card-field-errors',
    title: 'Field errors',
    isMain: true,
    routes: cardRoutes,
    async interact({ t, typeText, pressButton }) {
      await typeText(t('payment.card.number'), '4242424242424241');
      await typeText(t('payment.card.expiry'), '12/26');
      await pressButton(t('payment.card.save'));
    },
  },
  {
    id: 'card-declined',
    title: 'Refused by the bank',
    routes: cardRoutes,
    arrange: ({ backend }) =>
      backend.failRoute('POST /payment-methods', 422, {
        code: 'declined',
        reason: 'card_declined',
      }),
    async interact(interaction) {
      await fillCardForm(interaction);
      await interaction.pressButton(interaction.t('payment.card.save'));
    },
  },
];
