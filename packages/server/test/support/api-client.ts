// Sends requests to a running server, as a guest or with a bearer token.
import request from 'supertest';
import type { Offer } from '../../src/offers/offers.dto.js';

export interface Trip {
  /** `lat,lng` */
  from: string;
  to: string;
  originAddress: string;
  destAddress: string;
}

export class ApiClient {
  constructor(
    readonly url: string,
    readonly trip: Trip,
    protected readonly headers: Record<string, string> = {}
  ) {}

  get(path: string) {
    return request(this.url).get(path).set(this.headers);
  }

  post(path: string) {
    return request(this.url).post(path).set(this.headers);
  }

  put(path: string) {
    return request(this.url).put(path).set(this.headers);
  }

  patch(path: string) {
    return request(this.url).patch(path).set(this.headers);
  }

  delete(path: string) {
    return request(this.url).delete(path).set(this.headers);
  }

  /** Asks for the default trip, with `query` overriding its parameters. */
  requestOffers(query = {}) {
    const { from, to } = this.trip;
    return this.get('/offers').query({ from, to, passengers: 1, ...query });
  }

  listOffers(query = {}): Promise<Offer[]> {
    return readBody(this.requestOffers(query), 200);
  }

  async getOffer(query = {}): Promise<Offer> {
    const [offer] = await this.listOffers(query);
    if (!offer) {
      throw new Error('Expected at least one offer');
    }
    return offer;
  }
}

/** Unlike supertest's `expect`, a failure shows the response body. */
export async function readBody(
  pendingRequest: request.Test,
  expectedStatus: number
) {
  const { status, body, text } = await pendingRequest;
  if (status !== expectedStatus) {
    const { method, url } = pendingRequest;
    throw new Error(
      `Expected ${expectedStatus} from ${method} ${url}, received ${status}: ${text}`
    );
  }
  return body;
}
