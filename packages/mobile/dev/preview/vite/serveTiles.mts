// Serves the tiles that a phone build would bundle, under `/tiles`.

import { readFile } from 'node:fs/promises';
import path from 'node:path';
import type { Connect, Plugin } from 'vite';

import { createMiddlewarePlugin } from './createMiddlewarePlugin.mts';

const TILE_PATH = /^\/(manifest\.json|(light|dark)\/\d+\/\d+\/\d+\.png)$/;

export function serveTiles(tileDirectory: string): Plugin {
  const handleRequest: Connect.NextHandleFunction = (
    { url = '' },
    response,
    next
  ) => {
    if (!TILE_PATH.test(url)) {
      next();
      return;
    }
    const contentType = url.endsWith('.png') ? 'image/png' : 'application/json';
    readFile(path.join(tileDirectory, url)).then(
      content => response.setHeader('Content-Type', contentType).end(content),
      // Tiles outside the area do not exist; a 404 would log a console error.
      () => response.writeHead(204).end()
    );
  };
  return createMiddlewarePlugin('/tiles', handleRequest);
}
