// `npm run screenshots`: captures gallery states and makes contact sheets.

import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { type Browser, chromium } from '@playwright/test';
import { preview } from 'vite';

import { findChromium } from '../../../../../scripts/find-chromium.mjs';
import {
  buildPreview,
  VITE_CONFIG_FILE,
} from '../../preview/vite/previewBuild.mts';
import { type Screenshot, writeContactSheets } from './contactSheets.mts';
import { GalleryPage } from './GalleryPage.mts';
import { type Variant, VARIANTS } from './variants.mts';

const OUTPUT_DIRECTORY = path.resolve(
  import.meta.dirname,
  '../../../../../screenshots'
);

const { values: options } = parseArgs({
  options: {
    filter: { type: 'string', default: '' },
    variants: { type: 'string', default: 'light,dark,small' },
    scale: { type: 'string', default: '1' },
  },
});
const idPrefixes = options.filter.split(',');
const variants = options.variants.split(',').map(getVariant);

function getVariant(name: string): Variant {
  const variant = VARIANTS.find(entry => entry.name === name);
  if (!variant) {
    const names = VARIANTS.map(entry => entry.name).join(', ');
    throw new Error(`--variants takes ${names}, but got "${name}".`);
  }
  return variant;
}

async function captureVariant(
  browser: Browser,
  baseUrl: string,
  variant: Variant
) {
  const page = await browser.newPage({
    deviceScaleFactor: Number(options.scale),
  });
  const gallery = new GalleryPage(page);
  const states = (await gallery.openVariant(baseUrl, variant)).filter(
    ({ id }) => idPrefixes.some(prefix => id.startsWith(prefix))
  );
  if (states.length === 0) {
    throw new Error(`No state id starts with --filter "${options.filter}".`);
  }

  const screenshots: Screenshot[] = [];
  for (const state of states.filter(
    ({ isMain }) => isMain || !variant.isMainOnly
  )) {
    for (const problem of await gallery.showState(state)) {
      console.error(`[${variant.name}] ${problem}`);
      process.exitCode = 1;
    }
    const filePath = path.join(
      OUTPUT_DIRECTORY,
      variant.name,
      `${state.id}.png`
    );
    await page.screenshot({ path: filePath, animations: 'disabled' });
    screenshots.push({ label: state.id, filePath });
  }
  await page.close();

  const sheetName = `${idPrefixes[0] || 'all'}-${variant.name}`;
  const sheetPaths = await writeContactSheets(
    screenshots,
    variant.viewport,
    path.join(OUTPUT_DIRECTORY, 'sheets', sheetName)
  );
  sheetPaths.forEach(sheetPath => console.log(sheetPath));
}

await mkdir(path.join(OUTPUT_DIRECTORY, 'sheets'), { recursive: true });
const executablePath = findChromium();
const { outputDirectory, removeBuild } = await buildPreview();
const server = await preview({
  configFile: VITE_CONFIG_FILE,
  build: { outDir: outputDirectory },
  preview: { port: 0 },
});
const browser = await chromium.launch({ executablePath });
try {
  const { origin } = new URL(server.resolvedUrls?.local[0] ?? '');
  for (const variant of variants) {
    await captureVariant(browser, origin, variant);
  }
} finally {
  await browser.close();
  await server.close();
  await removeBuild();
}
