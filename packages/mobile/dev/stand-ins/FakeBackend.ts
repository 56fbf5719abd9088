// Stand-in for the rider API: a `fetch` and a socket factory that answer from
// fixtures. A test or gallery state edits `data` or overrides single routes.

import { SERVER_TIME } from '../fixtures/time';
import type { Ride } from '../../src/services/types';
import { createBackendData, storeRide } from './backendData';
import type {
  RecordedRequest,
  ResponseBody,
  Route,
  RouteHandler,
} from './backendRoutes';
import { createDefaultRoutes } from './defaultRoutes';
import { type ApiErrorDetails, FakeApiFailure } from './FakeApiFailure';
import { FakeRideStream } from './FakeRideStream';

type UntypedHandler = (request: RecordedRequest) => unknown;

const ID_SEGMENT =
  /\/(?:rides|saved-places|payment-methods)\/(?!active$)([^/]+)/;

function createNetworkError(): TypeError {
  return new TypeError('Network request failed');
}

/** Like `fetch`, rejects when the request is aborted. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectRequest = () =>
      reject(Object.assign(new Error('Aborted'), { name: 'AbortError' }));
    if (signal.aborted) {
      rejectRequest();
    }
    signal.addEventListener('abort', rejectRequest);
  });
}

async function parseRequest(request: Request): Promise<RecordedRequest> {
  const { pathname, searchParams } = new URL(request.url);
  const id = ID_SEGMENT.exec(pathname)?.[1] ?? '';
  const path = id ? pathname.replace(`/${id}`, '/{id}') : pathname;
  const text = await request.text();
  return {
    route: `${request.method} ${path}` as Route,
    id,
    query: Object.fromEntries(searchParams),
    headers: Object.fromEntries(request.headers),
    body: text ? JSON.parse(text) : undefined,
  };
}

export class FakeBackend {
  /** What the default routes read and write. */
  readonly data = createBackendData();
  /** Every request, also those that failed, oldest first. */
  readonly requests: RecordedRequest[] = [];
  readonly stream = new FakeRideStream(url => {
    const ride = this.data.rides.find(({ id }) => url.includes(`/${id}/`));
    return ride ? { type: 'ride', ride } : null;
  });
  private readonly defaultRoutes = createDefaultRoutes(this.data);
  private readonly overriddenRoutes = new Map<Route, UntypedHandler>();
  private isOffline = false;
  private clockOffsetMs = Date.parse(SERVER_TIME) - Date.now();

  fetch = async (request: Request): Promise<Response> => {
    const recordedRequest = await parseRequest(request);
    this.requests.push(recordedRequest);
    if (this.isOffline) {
      throw createNetworkError();
    }
    return Promise.race([
      this.handleRequest(recordedRequest),
      rejectOnAbort(request.signal),
    ]);
  };

  getRequests<R extends Route>(route: R): RecordedRequest<R>[] {
    return this.requests.filter(
      request => request.route === route
    ) as RecordedRequest<R>[];
  }

  setHandler<R extends Route>(route: R, handler: RouteHandler<R>): void {
    this.overriddenRoutes.set(route, handler as UntypedHandler);
  }

  setResponse<R extends Route>(route: R, body: ResponseBody<R>): void {
    this.overriddenRoutes.set(route, () => body);
  }

  failRoute(route: Route, status: number, details: ApiErrorDetails): void {
    this.overriddenRoutes.set(route, () => {
      throw new FakeApiFailure(status, details);
    });
  }

  /** Requests to `route` get no response until the app aborts them. */
  hangRoute(route: Route): void {
    this.overriddenRoutes.set(route, () => new Promise<never>(() => {}));
  }

  /** Requests to `route` fail like a lost connection. */
  disconnectRoute(route: Route): void {
    this.overriddenRoutes.set(route, () => {
      throw createNetworkError();
    });
  }

  /** Removes the override of `route`. */
  restoreRoute(route: Route): void {
    this.overriddenRoutes.delete(route);
  }

  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    this.stream.isUnreachable = isOffline;
    if (isOffline) {
      this.stream.closeSockets();
    }
  }

  /** Sets the server's clock, which then runs on at the pace of `Date`. */
  setServerTime(isoTime: string): void {
    this.clockOffsetMs = Date.parse(isoTime) - Date.now();
  }

  getServerTime(): string {
    return new Date(Date.now() + this.clockOffsetMs).toISOString();
  }

  /** Stores `ride` in `data` and sends it as a snapshot on the stream. */
  updateRide(ride: Ride): void {
    storeRide(this.data, ride);
    this.stream.sendMessage({ type: 'ride', ride });
  }

  private async handleRequest(request: RecordedRequest): Promise<Response> {
    const { route } = request;
    const handler =
      this.overriddenRoutes.get(route) ?? this.defaultRoutes[route];
    if (!handler) {
      console.error(`FakeBackend has no handler for ${route}.`);
      throw createNetworkError();
    }
    try {
      const body = await (handler as UntypedHandler)(request);
      return this.createResponse(body === undefined ? 204 : 200, body);
    } catch (error) {
      if (error instanceof FakeApiFailure) {
        const { status, details, message } = error;
        return this.createResponse(status, { ...details, message });
      }
      throw error;
    }
  }

  private createResponse(status: number, body: unknown): Response {
    return new Response(JSON.stringify(body), {
      status,
      headers: {
        'Content-Type': 'application/json',
        'X-Server-Time': this.getServerTime(),
      },
    });
  }
}
