// Scenario parts for the booking screens: the trip from ORIGIN to DESTINATION.

import { convertPlace } from '../../src/helpers/booking/tripEnds';
import { createOffer, DESTINATION, ORIGIN } from '../fixtures';
import type { Scenario, ScenarioParts } from './prepareScenario';

export const OFFERS_ROUTES: Scenario['routes'] = [
  { name: 'Tabs' },
  { name: 'Offers' },
];

export const PAYMENT_ROUTES: Scenario['routes'] = [
  ...OFFERS_ROUTES,
  {
    name: 'PaymentConfirm',
    params: {
      offer: createOffer(),
      originAddress: ORIGIN.name,
      destAddress: DESTINATION.name,
    },
  },
];

export function planTrip({ context }: ScenarioParts): void {
  context.stores.tripDraft.setState({ destination: convertPlace(DESTINATION) });
}
