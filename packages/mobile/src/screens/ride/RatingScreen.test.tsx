// The rating form, and the queue that delivers its rating.

import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createCompletedRide,
  createRating,
  getTimeIn,
  renderApp,
  RIDE_ID,
} from '../../../test/support';
import {
  adjustControl,
  fillField,
  pressControl,
} from '../../../test/support/controls';

const RATING_ROUTE = 'POST /rides/{id}/rating';
const QUEUED_MESSAGE = 'Will be sent when you’re back online';

function renderRating(options = {}) {
  return renderApp({
    ride: createCompletedRide(),
    routes: [{ name: 'Tabs' }, { name: 'Rating', params: { rideId: RIDE_ID } }],
    ...options,
  });
}

function getCommentField() {
  return screen.getByLabelText('Comment (optional)');
}

function enterComment(comment) {
  return fillField('Comment (optional)', comment);
}

async function submitFourStars() {
  await pressControl('4 stars');
  await pressControl('Send rating');
}

function listSentRatings(backend) {
  return backend.getRequests(RATING_ROUTE).map(({ body }) => body);
}

describe('form', () => {
  test('sends stars, tags and the trimmed comment', async () => {
    const { backend } = await renderRating();
    await pressControl('Clean', 'checkbox');
    await enterComment('  Smooth ride.\0\n');
    await submitFourStars();
    expect(listSentRatings(backend)).toEqual([
      { stars: 4, tags: ['clean'], comment: 'Smooth ride.' },
    ]);
  });

  test('submitting leaves the form and thanks the rider', async () => {
    await renderRating();
    await enterComment('Smooth ride.');
    await submitFourStars();
    expect(screen.queryByText('How was your ride?')).toBeNull();
    expect(screen.getByText('Thank you for your rating')).toBeOnTheScreen();
  });

  test('needs stars', async () => {
    const { backend } = await renderRating();
    await pressControl('Send rating');
    expect(screen.getByText('Choose 1 to 5 stars.')).toBeOnTheScreen();
    expect(listSentRatings(backend)).toEqual([]);
  });

  test('a screen reader adjusts the stars between 1 and 5', async () => {
    await renderRating();
    const stars = screen.getByRole('adjustable', { name: 'Rating' });
    async function adjustStars(actionName, count) {
      for (let index = 0; index < count; index++) {
        await adjustControl('Rating', actionName);
      }
    }
    await adjustStars('increment', 6);
    expect(stars).toHaveAccessibilityValue({ text: '5 stars' });
    await adjustStars('decrement', 6);
    expect(stars).toHaveAccessibilityValue({ text: '1 star' });
  });

  test('accepts 500 code points', async () => {
    const { backend } = await renderRating();
    await enterComment('🚐'.repeat(500));
    await submitFourStars();
    expect(listSentRatings(backend)[0].comment).toBe('🚐'.repeat(500));
  });

  test('refuses 501 code points, and keeps the text', async () => {
    const { backend } = await renderRating();
    await enterComment('a'.repeat(501));
    await submitFourStars();
    expect(listSentRatings(backend)).toEqual([]);
    expect(screen.getByText(/shorten your comment/)).toBeOnTheScreen();
    expect(getCommentField()).toHaveDisplayValue('a'.repeat(501));
  });

  test('asks before a typed comment is discarded', async () => {
    await renderRating();
    await enterComment('Smooth ride.');
    await pressControl('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test.each([
    ['Thank you for your rating', { rating: createRating(), canRate: false }],
    ['This ride can’t be rated', { canRate: false }],
    ['This ride can’t be rated', { ratingClosesAt: getTimeIn(-1) }],
  ])('gives way to "%s" (%#)', async (heading, overrides) => {
    await renderRating({ ride: createCompletedRide(overrides) });
    expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
  });
});

describe('queue', () => {
  test('offline, a rating waits and is sent once on return', async () => {
    const { backend, setOffline } = await renderRating({
      isOffline: true,
    });
    await submitFourStars();
    expect(screen.getByText(QUEUED_MESSAGE)).toBeOnTheScreen();
    await setOffline(false);
    await setOffline(true);
    await setOffline(false);
    expect(listSentRatings(backend)).toHaveLength(1);
  });

  test('survives a restart', async () => {
    const { backend, restartApp } = await renderRating({
      isOffline: true,
    });
    await submitFourStars();
    backend.setOffline(false);
    await restartApp();
    expect(backend.data.rides[0].rating.stars).toBe(4);
  });

  test('keeps a rating whose request found no connection', async () => {
    const { backend, context } = await renderRating();
    backend.setOffline(true);
    await submitFourStars();
    expect(screen.getByText(QUEUED_MESSAGE)).toBeOnTheScreen();
    expect(context.stores.ratingQueue.getState().ratings).toHaveLength(1);
  });

  test('retries after a server error', async () => {
    const { backend } = await renderRating();
    backend.failRoute(RATING_ROUTE, 500, { code: 'internal_error' });
    await submitFourStars();
    backend.restoreRoute(RATING_ROUTE);
    await advanceTime(2000);
    expect(backend.data.rides[0].rating.stars).toBe(4);
  });

  test.each([
    ['Thank you for your rating', 4],
    ['You have already rated this ride.', 2],
  ])(
    '`already_rated` says "%s" if the server has %d stars',
    async (message, stars) => {
      const { backend } = await renderRating();
      backend.failRoute(RATING_ROUTE, 409, { code: 'already_rated' });
      backend.data.rides = [
        createCompletedRide({ rating: createRating({ stars, comment: null }) }),
      ];
      await submitFourStars();
      expect(screen.getByText(message)).toBeOnTheScreen();
    }
  );

  test('tells the rider of a refusal, and drops the rating', async () => {
    const { backend, context, setOffline } = await renderRating({
      isOffline: true,
    });
    await submitFourStars();
    backend.failRoute(RATING_ROUTE, 409, { code: 'rating_window_closed' });
    await setOffline(false);
    expect(screen.getByText('Your rating couldn’t be saved')).toBeOnTheScreen();
    expect(context.stores.ratingQueue.getState().ratings).toEqual([]);
  });
});
