// Gallery states of rating a ride.

import { createCompletedRide, createRating, RIDE_ID } from '../../fixtures';
import type { Scenario } from '../../stand-ins/prepareScenario';
import type { GalleryState, Interaction } from '../types';

const COMMENT = 'Friendly driver, smooth ride.';
const LONGEST_COMMENT = `${COMMENT} `.repeat(17).slice(0, 499) + '.';

const ratingScenario: Scenario = {
  ride: createCompletedRide(),
  routes: [{ name: 'Tabs' }, { name: 'Rating', params: { rideId: RIDE_ID } }],
};

async function fillForm(
  { t, pressButton, pressRole, typeText }: Interaction,
  comment = COMMENT
) {
  await typeText(t('rating.comment'), comment);
  await pressButton(t('rating.stars', { count: 4 }));
  await pressRole('checkbox', t('rating.tags.punctual'));
  await pressRole('checkbox', t('rating.tags.driver'));
}

export const states: GalleryState[] = [
  { id: 'rating-empty', title: 'Empty', ...ratingScenario },
  {
    id: 'rating-no-stars',
    title: 'Sent without stars',
    ...ratingScenario,
    interact: ({ t, pressButton }) => pressButton(t('rating.submit')),
  },
  {
    id: 'rating-filled',
    title: 'Filled',
    isMain: true,
    ...ratingScenario,
    interact: fillForm,
  },
  {
    id: 'rating-at-limit',
    title: 'At the limit',
    ...ratingScenario,
    interact: interaction => fillForm(interaction, LONGEST_COMMENT),
  },
  {
    id: 'rating-over-limit',
    title: 'Over the limit',
    ...ratingScenario,
    interact: interaction =>
      fillForm(interaction, `${LONGEST_COMMENT} ${COMMENT}`),
  },
  {
    id: 'rating-queued-home',
    title: 'Submitted offline: back on Home',
    ...ratingScenario,
    isOffline: true,
    async interact(interaction) {
      const { t, pressButton, waitForText } = interaction;
      await fillForm(interaction);
      await pressButton(t('rating.submit'));
      await waitForText(t('rating.queued.message'));
    },
  },
  {
    id: 'rating-queued',
    title: 'Queued',
    ...ratingScenario,
    isOffline: true,
    arrange: ({ context }) =>
      context.stores.ratingQueue
        .getState()
        .addRating({ rideId: RIDE_ID, rating: { stars: 4, comment: COMMENT } }),
  },
  {
    id: 'rating-sent',
    title: 'Sent',
    ...ratingScenario,
    ride: createCompletedRide({ rating: createRating(), canRate: false }),
  },
  {
    id: 'rating-window-closed',
    title: 'Window closed',
    ...ratingScenario,
    ride: createCompletedRide({ canRate: false }),
  },
];
