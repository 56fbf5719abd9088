// A signed-in rider, with the API calls that many tests repeat.
import { createCardDetails, TEST_CARDS } from '../../dev/test-cards.js';
import type { Clock } from '../../src/common/clock.js';
import type { PaymentMethod } from '../../src/payments/payment-methods.dto.js';
import type { Ride } from '../../src/rides/rides.dto.js';
import { ApiClient, readBody, type Trip } from './api-client.js';
import { TestStream } from './test-stream.js';

interface Session {
  token: string;
  user: { id: string; email: string };
}

export class TestRider extends ApiClient {
  readonly id: string;
  readonly email: string;
  readonly token: string;

  constructor(
    url: string,
    trip: Trip,
    private readonly clock: Clock,
    private readonly session: Session
  ) {
    super(url, trip, { authorization: `Bearer ${session.token}` });
    this.id = session.user.id;
    this.email = session.user.email;
    this.token = session.token;
  }

  /** Returns the same session at another server instance. */
  switchServer(url: string): TestRider {
    return new TestRider(url, this.trip, this.clock, this.session);
  }

  addCard(cardNumber = TEST_CARDS.accepted): Promise<PaymentMethod> {
    const card = createCardDetails(cardNumber, this.clock.now());
    return readBody(this.post('/payment-methods').send(card), 201);
  }

  requestBooking(offer: { id: string }, body = {}) {
    const { originAddress, destAddress } = this.trip;
    return this.post('/rides').send({
      offerId: offer.id,
      originAddress,
      destAddress,
      ...body,
    });
  }

  async bookRide(query = {}): Promise<Ride> {
    return readBody(this.requestBooking(await this.getOffer(query)), 201);
  }

  getRide(rideId: string): Promise<Ride> {
    return readBody(this.get(`/rides/${rideId}`), 200);
  }

  cancelRide(rideId: string, acceptedFeeCents = 0) {
    return this.post(`/rides/${rideId}/cancel`).send({ acceptedFeeCents });
  }

  openStream(rideId: string): Promise<TestStream> {
    return TestStream.openSocket(
      `${this.url}/rides/${rideId}/stream`,
      this.headers
    );
  }
}
