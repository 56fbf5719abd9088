// Seeds the test rider through the API: profile, card, Home and Work.
import { SessionsService } from '../src/auth/sessions.service.js';
import type { Coordinate } from '../src/common/coordinate.js';
import { Database } from '../src/database/database.js';
import type { SavedPlace } from '../src/saved-places/saved-places.dto.js';
import { UsersService } from '../src/users/users.service.js';
import type { DevSystem } from './dev-system.js';
import type { SampleAddress } from './sample-addresses.js';
import {
  createCardDetails,
  TEST_CARD_DESCRIPTIONS,
  TEST_CARDS,
} from './test-cards.js';

export interface TestLogin {
  email: string;
  /** An address inside the area, from which both saved places can be booked. */
  location: Coordinate;
  savedPlaces: (SampleAddress & { label: string })[];
  testCards: typeof TEST_CARD_DESCRIPTIONS;
}

const EMAIL = 'rider@example.org';

export const TEST_PROFILE = { name: 'Test Rider', phone: '+49 171 3920000' };

/** Adds what is missing, and replaces saved places of another area. */
export async function seedTestLogin({
  app,
  area,
  addresses,
  clock,
}: DevSystem): Promise<TestLogin> {
  const database = app.get(Database);
  const user = await app
    .get(UsersService)
    .findOrCreateUser(database, EMAIL, 'en');
  const token = await app.get(SessionsService).createSession(database, user.id);

  async function callApi(
    method: 'GET' | 'POST' | 'PATCH' | 'DELETE',
    url: string,
    payload?: object
  ) {
    const response = await app.inject({
      method,
      url,
      payload,
      headers: { authorization: `Bearer ${token}` },
    });
    if (response.statusCode >= 400) {
      throw new Error(
        `Cannot seed the test login: ${method} ${url} answered ${response.body}`
      );
    }
    return response;
  }

  await callApi('PATCH', '/me', {
    ...(user.name === null && TEST_PROFILE),
    acceptedTermsVersion: area.settings.termsVersion,
  });

  const cards = (await callApi('GET', '/payment-methods')).json<unknown[]>();
  if (cards.length === 0) {
    await callApi(
      'POST',
      '/payment-methods',
      createCardDetails(TEST_CARDS.accepted, clock.now())
    );
  }

  const savedPlaces = [
    { label: 'Home', ...addresses.home },
    { label: 'Work', ...addresses.work },
  ];
  const missingLabels = new Set(savedPlaces.map(place => place.label));
  for (const place of (await callApi('GET', '/saved-places')).json<
    SavedPlace[]
  >()) {
    if (area.containsCoordinate(place)) {
      missingLabels.delete(place.label);
    } else {
      await callApi('DELETE', `/saved-places/${place.id}`);
    }
  }
  for (const place of savedPlaces.filter(({ label }) =>
    missingLabels.has(label)
  )) {
    await callApi('POST', '/saved-places', place);
  }

  await callApi('DELETE', '/auth/session');
  const { lat, lng } = addresses.start;
  return {
    email: EMAIL,
    location: { lat, lng },
    savedPlaces,
    testCards: TEST_CARD_DESCRIPTIONS,
  };
}
