// A rider who acts through the API, to arrange a test and to check its result.

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { Coordinate } from '../../packages/mobile/src/platform/map';
import type { paths } from '../../packages/mobile/src/services/schema';
import type {
  Place,
  Ride,
  Session,
} from '../../packages/mobile/src/services/types';
import {
  createCardDetails,
  TEST_CARDS,
} from '../../packages/server/dev/test-cards';
import type { DevConsole } from './DevConsole';

export interface Trip {
  /** The address at the simulated phone's location. */
  origin: Place;
  destination: Place;
}

export interface RiderOptions {
  /** Default: the accepted test card. `null` adds none. */
  cardNumber?: string | null;
  /** Saves the trip's destination as "Work"; default true. */
  hasSavedPlace?: boolean;
}

async function getBody<Body>(
  pendingResult: Promise<{ data?: Body; error?: unknown; response: Response }>
): Promise<Body> {
  const { data, error, response } = await pendingResult;
  expect(error, `error from ${response.url}`).toBeUndefined();
  return data as Body;
}

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat},${lng}`;
}

export function createUniqueEmail(): string {
  return `rider-${randomUUID().slice(0, 8)}@example.org`;
}

/** From the test login's location to the address at the farthest stop. */
export async function findTrip(
  apiUrl: string,
  devConsole: DevConsole
): Promise<Trip> {
  const api = createClient<paths>({ baseUrl: apiUrl });
  const findPlace = (coordinate: Coordinate) =>
    getBody(
      api.GET('/places/reverse', {
        params: { query: { coordinate: formatCoordinate(coordinate) } },
      })
    );
  const { location } = await devConsole.getTestLogin();
  const getOffset = ({ lat, lng }: Coordinate) =>
    Math.hypot(lat - location.lat, lng - location.lng);
  const stops = await getBody(api.GET('/stops'));
  const farthestStop = stops.reduce((farthest, stop) =>
    getOffset(stop) > getOffset(farthest) ? stop : farthest
  );
  return {
    origin: await findPlace(location),
    destination: await findPlace(farthestStop),
  };
}

export class Rider {
  /** The typed API client, signed in as this rider. */
  readonly api: Client<paths>;
  readonly email: string;

  constructor(
    apiUrl: string,
    readonly session: Session,
    private readonly trip: Trip
  ) {
    this.email = session.user.email;
    this.api = createClient<paths>({
      baseUrl: apiUrl,
      headers: {
        'Accept-Language': 'en',
        Authorization: `Bearer ${session.token}`,
      },
    });
  }

  addCard(cardNumber: string) {
    const body = createCardDetails(cardNumber, new Date());
    return getBody(this.api.POST('/payment-methods', { body }));
  }

  savePlace(label: string, { name, lat, lng }: Place) {
    const body = { label, address: name, lat, lng };
    return getBody(this.api.POST('/saved-places', { body }));
  }

  /** Books the first offer for the trip. */
  async bookRide(): Promise<Ride> {
    const { origin, destination } = this.trip;
    const query = {
      from: formatCoordinate(origin),
      to: formatCoordinate(destination),
      passengers: 1,
    };
    const [offer] = await getBody(
      this.api.GET('/offers', { params: { query } })
    );
    if (!offer) {
      throw new Error(`No offer from ${origin.name} to ${destination.name}.`);
    }
    const body = {
      offerId: offer.id,
      originAddress: origin.name,
      destAddress: destination.name,
    };
    return getBody(this.api.POST('/rides', { body }));
  }

  getRide(id: string): Promise<Ride> {
    return getBody(this.api.GET('/rides/{id}', { params: { path: { id } } }));
  }

  /** Newest first. */
  async listRides(): Promise<Ride[]> {
    return (await getBody(this.api.GET('/rides'))).rides;
  }

  async getNewestRide(): Promise<Ride> {
    const [ride] = await this.listRides();
    if (!ride) {
      throw new Error(`${this.email} has booked no ride.`);
    }
    return ride;
  }
}

/** Signs up with a new address and completes the profile. */
export async function signUpRider(
  apiUrl: string,
  devConsole: DevConsole,
  trip: Trip,
  { cardNumber = TEST_CARDS.accepted, hasSavedPlace = true }: RiderOptions = {}
): Promise<Rider> {
  const api = createClient<paths>({ baseUrl: apiUrl });
  const email = createUniqueEmail();
  await getBody(api.POST('/auth/code', { body: { email, language: 'en' } }));
  const code = await devConsole.waitForSignInCode(email);
  const session = await getBody(
    api.POST('/auth/verify', { body: { email, code } })
  );

  const rider = new Rider(apiUrl, session, trip);
  const { termsVersion } = await getBody(api.GET('/area'));
  const body = {
    name: 'Test Rider',
    phone: '+493023125000',
    acceptedTermsVersion: termsVersion,
  };
  await getBody(rider.api.PATCH('/me', { body }));
  if (cardNumber) {
    await rider.addCard(cardNumber);
  }
  if (hasSavedPlace) {
    await rider.savePlace('Work', trip.destination);
  }
  return rider;
}
