// Puts the rider API and the dev console on the preview's own origin, so that
// the server needs neither CORS nor a token in a URL.

import type { ClientRequest } from 'node:http';
import type { Connect, Plugin, ProxyOptions } from 'vite';

import { createMiddlewarePlugin } from './createMiddlewarePlugin.mts';

/** A browser cannot set headers on a WebSocket, so it sends `?token=`. */
function moveTokenToHeader(request: ClientRequest): void {
  const [pathname = '', query] = request.path.split('?');
  const token = new URLSearchParams(query).get('token');
  request.path = pathname;
  if (token) {
    request.setHeader('Authorization', `Bearer ${encodeURIComponent(token)}`);
  }
}

export function createProxyTable(
  apiUrl: string,
  consoleUrl: string
): Record<string, ProxyOptions> {
  return {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: path => path.slice('/api'.length),
      configure: proxy => proxy.on('proxyReqWs', moveTokenToHeader),
    },
    '/console/': {
      target: consoleUrl,
      changeOrigin: true,
      rewrite: path => path.slice('/console'.length),
    },
  };
}

/** Lets a built preview link to the console without knowing its port. */
export function redirectToConsole(consoleUrl: string): Plugin {
  const handleRequest: Connect.SimpleHandleFunction = (_request, response) => {
    response.writeHead(302, { Location: consoleUrl }).end();
  };
  return createMiddlewarePlugin('/dev-console', handleRequest);
}
