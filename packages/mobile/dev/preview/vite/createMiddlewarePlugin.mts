// Mounts a request handler on both the dev server and the server of a build.

import type { Connect, Plugin } from 'vite';

export function createMiddlewarePlugin(
  route: string,
  handleRequest: Connect.NextHandleFunction
): Plugin {
  const mountHandler = (server: { middlewares: Connect.Server }) => {
    server.middlewares.use(route, handleRequest);
  };
  return {
    name: `middleware:${route}`,
    configureServer: mountHandler,
    configurePreviewServer: mountHandler,
  };
}
