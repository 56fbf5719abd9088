// JSON over HTTP to another service, with an API key and a timeout.
import { ApiException } from './api-exception.js';

export interface ServiceSettings {
  url: string;
  apiKey: string;
  timeoutMs: number;
}

export interface ServiceRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  body?: object;
  /** Converts the parsed body of each HTTP status that the contract defines. */
  responses: Record<number, (body: unknown) => Result>;
}

export class ServiceEndpoint {
  constructor(
    private readonly settings: ServiceSettings,
    private readonly errorCode: 'dispatch_unavailable' | 'processor_unavailable'
  ) {}

  /**
   * Throws a 503 `ApiException` when the outcome is unknown: after a timeout,
   * a network error, or a status or body that the contract does not define.
   */
  async sendRequest<Result>(request: ServiceRequest<Result>): Promise<Result> {
    try {
      const response = await this.fetchResponse(request);
      const text = await response.text();
      const convertBody = request.responses[response.status];
      if (!convertBody) {
        throw new Error(`Unexpected HTTP status ${response.status}`);
      }
      return convertBody(text ? JSON.parse(text) : undefined);
    } catch (cause) {
      const message = `No valid response to ${request.method} ${request.path}`;
      throw new ApiException(this.errorCode, message, {}, { cause });
    }
  }

  private fetchResponse({ method, path, body }: ServiceRequest<unknown>) {
    const { url, apiKey, timeoutMs } = this.settings;
    return fetch(url.replace(/\/$/, '') + path, {
      method,
      headers: {
        authorization: `Bearer ${apiKey}`,
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      // Following a redirect would send card data to another address.
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
  }
}
