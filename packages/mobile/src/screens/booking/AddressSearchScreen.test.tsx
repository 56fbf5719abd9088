// Address search and pin drop.

import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  applyChange,
  DESTINATION,
  OUTSIDE_AREA,
  renderApp,
  STATION,
  waitUntilSettled,
} from '../../../test/support';
import {
  fillField,
  pressControl,
  queryHeading,
} from '../../../test/support/controls';

const SEARCH_FIELD = 'Address, place or stop';

async function renderSearch(scenario) {
  const app = await renderApp(scenario);
  await pressControl(/^To,/);
  return app;
}

async function searchFor(text) {
  await fillField(SEARCH_FIELD, text);
  await advanceTime(200);
  await waitUntilSettled();
}

/** Home's map stays mounted below it. */
function getPinMap() {
  return screen.getAllByTestId('map', { includeHiddenElements: true }).at(-1);
}

function movePin(center) {
  return applyChange(() =>
    fireEvent(getPinMap(), 'cameraIdle', { center, zoom: 16 })
  );
}

describe('search', () => {
  test('fast typing sends one request', async () => {
    const { backend } = await renderSearch();

    await fillField(SEARCH_FIELD, 'ba');
    await fillField(SEARCH_FIELD, 'bahn');
    await searchFor(' bahnhof ');

    expect(backend.getRequests('GET /places')).toMatchObject([
      { query: { q: 'bahnhof' } },
    ]);
  });

  test('a late answer does not replace a newer one', async () => {
    const { backend } = await renderSearch();
    let resolveOlderRequest;
    backend.setHandler(
      'GET /places',
      () => new Promise(resolve => (resolveOlderRequest = resolve))
    );
    await searchFor('bahnhof');
    backend.restoreRoute('GET /places');
    await searchFor('klinikum');

    await applyChange(() => resolveOlderRequest([STATION]));

    expect(screen.getByText(DESTINATION.name)).toBeOnTheScreen();
    expect(screen.queryByText(STATION.name)).toBeNull();
  });

  test('a request for outdated text is aborted', async () => {
    const signals = [];
    const { backend, context } = await renderSearch();
    context.api.use({
      onRequest: ({ request }) => void signals.push(request.signal),
    });
    backend.hangRoute('GET /places');

    await searchFor('bahnhof');
    await searchFor('klinikum');

    expect(signals.map(signal => signal.aborted)).toEqual([true, false]);
  });

  test('text without a match says so', async () => {
    await renderSearch();

    await searchFor('Flughafen');

    expect(screen.getByText(/can’t find “Flughafen”/)).toBeOnTheScreen();
  });

  test('a saved place is found by its label', async () => {
    await renderSearch();

    await searchFor('wor');

    expect(screen.getByRole('button', { name: /^Work/ })).toBeOnTheScreen();
  });

  test('a result opens Offers, from which Back leads to Home and its recent places', async () => {
    await renderSearch();
    await searchFor('klinikum');

    await pressControl(new RegExp(`^${DESTINATION.name}`));
    expect(queryHeading('Choose a ride')).toBeOnTheScreen();
    await pressControl('Back');

    expect(queryHeading('Where to?')).toBeOnTheScreen();
    expect(screen.getByText(DESTINATION.street)).toBeOnTheScreen();
  });

  test('"Add home or work" saves a place and returns to the search', async () => {
    await renderSearch({
      arrange: ({ backend }) => void (backend.data.savedPlaces = []),
    });

    await pressControl(/^Add home or work/);
    await searchFor('klinikum');
    await pressControl(new RegExp(`^${DESTINATION.name}`));
    await pressControl('Save');

    expect(queryHeading('Destination')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Home,/ })).toBeOnTheScreen();
  });
});

describe('pin drop', () => {
  async function renderPinDrop() {
    const app = await renderSearch({
      arrange: ({ backend }) =>
        backend.setResponse('GET /places/reverse', DESTINATION),
    });
    await pressControl('Choose on the map');
    return app;
  }

  test('the trip gets the name of the address and the coordinate of the pin', async () => {
    const { context } = await renderPinDrop();
    const pin = { lat: DESTINATION.lat + 0.0001, lng: DESTINATION.lng };

    await movePin(pin);
    await pressControl('Confirm destination');

    expect(context.stores.tripDraft.getState().destination).toMatchObject({
      ...pin,
      name: DESTINATION.name,
    });
  });

  test('a pin far from any address is only near it', async () => {
    await renderPinDrop();

    await movePin(STATION);

    expect(screen.getByText(`Near ${DESTINATION.name}`)).toBeOnTheScreen();
  });

  test('a pin cannot be confirmed while the map moves', async () => {
    await renderPinDrop();

    await applyChange(() => fireEvent(getPinMap(), 'pan'));

    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
  });

  test('a pin outside the area cannot be confirmed', async () => {
    await renderPinDrop();

    await movePin(OUTSIDE_AREA);

    expect(screen.getByText('Outside the service area')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Confirm/ })).toBeDisabled();
  });
});
