// Signs riders up at a running server, by the code in the inbox.
import { randomUUID } from 'node:crypto';
import type { SampleAddresses } from '../../dev/sample-addresses.js';
import type { FakeInbox } from '../../dev/stand-ins/fake-inbox.js';
import { TEST_CARDS } from '../../dev/test-cards.js';
import { TEST_PROFILE } from '../../dev/test-login.js';
import type { AreaService } from '../../src/area/area.service.js';
import type { Clock } from '../../src/common/clock.js';
import { ApiClient, readBody } from './api-client.js';
import { TestRider } from './test-rider.js';

interface RiderFactoryOptions {
  url: string;
  area: AreaService;
  addresses: SampleAddresses;
  clock: Clock;
  inbox: FakeInbox;
}

export interface RiderOptions {
  email?: string;
  language?: 'de' | 'en';
  /** With null, the rider has no card. */
  cardNumber?: string | null;
}

export function createRiderFactory({
  url,
  area,
  addresses: { start, work },
  clock,
  inbox,
}: RiderFactoryOptions) {
  const trip = {
    from: `${start.lat},${start.lng}`,
    to: `${work.lat},${work.lng}`,
    originAddress: start.address,
    destAddress: work.address,
  };
  const guest = new ApiClient(url, trip);

  async function requestCode(email: string, language = 'en'): Promise<string> {
    await readBody(guest.post('/auth/code').send({ email, language }), 204);
    for (const { subject } of inbox.listMails(email)) {
      const code = /\b\d{6}\b/.exec(subject)?.[0];
      if (code && subject.toLowerCase().includes('code')) {
        return code;
      }
    }
    throw new Error(`No sign-in mail for ${email}`);
  }

  /** A new address yields a rider without a profile. */
  async function signIn(
    email = `rider-${randomUUID()}@example.org`,
    language = 'en'
  ): Promise<TestRider> {
    const code = await requestCode(email, language);
    const session = await readBody(
      guest.post('/auth/verify').send({ email, code }),
      200
    );
    return new TestRider(url, trip, clock, session);
  }

  /** Resolves to a rider who can book. */
  async function createRider({
    email,
    language = 'en',
    cardNumber = TEST_CARDS.accepted,
  }: RiderOptions = {}): Promise<TestRider> {
    const rider = await signIn(email, language);
    const profile = {
      ...TEST_PROFILE,
      language,
      acceptedTermsVersion: area.settings.termsVersion,
    };
    await readBody(rider.patch('/me').send(profile), 200);
    if (cardNumber !== null) {
      await rider.addCard(cardNumber);
    }
    return rider;
  }

  return { trip, guest, requestCode, signIn, createRider };
}
