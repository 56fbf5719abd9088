// Vite setup for the browser preview and the state gallery.

import path from 'node:path';
import { defineConfig } from 'vite';

import { createProxyTable, redirectToConsole } from './vite/serverProxy.mts';
import { serveTiles } from './vite/serveTiles.mts';
import { transformWorklets } from './vite/transformWorklets.mts';

const PREVIEW_DIRECTORY = import.meta.dirname;
const REPOSITORY_ROOT = path.resolve(PREVIEW_DIRECTORY, '../../../..');

const {
  AREA_DIRECTORY = 'areas/demo',
  PORT = '3000',
  DEV_CONSOLE_PORT = '3001',
  PREVIEW_PORT = '5173',
} = process.env;
const apiUrl = `http://127.0.0.1:${PORT}`;
const consoleUrl = `http://127.0.0.1:${DEV_CONSOLE_PORT}`;

// `.web.js` selects the browser files that React Native libraries ship.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Some of those libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig({
  root: PREVIEW_DIRECTORY,
  clearScreen: false,
  plugins: [
    transformWorklets(),
    serveTiles(path.resolve(REPOSITORY_ROOT, AREA_DIRECTORY, 'tiles')),
    redirectToConsole(consoleUrl),
  ],
  // Builds keep React's development checks, which the gallery test relies on.
  define: {
    __DEV__: 'true',
    global: 'globalThis',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
    // Without `jsnext:main`, which would load a second moment without locales.
    mainFields: ['browser', 'module'],
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [transformWorklets()],
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'gallery.html'].map(fileName =>
        path.join(PREVIEW_DIRECTORY, fileName)
      ),
      moduleTypes,
      checks: { moduleLevelDirective: false, pluginTimings: false },
    },
  },
  server: {
    host: '127.0.0.1',
    port: Number(PREVIEW_PORT),
    strictPort: true,
    proxy: createProxyTable(apiUrl, consoleUrl),
  },
  preview: { port: Number(PREVIEW_PORT) },
});
