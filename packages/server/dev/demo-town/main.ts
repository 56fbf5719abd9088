// `npm run area:demo`: generates the demo town and imports it into areas/demo.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { importArea } from '../../src/area-import/import-area.js';
import { formatSummary } from '../../src/area-import/summary.js';
import {
  areaSettingsSchema,
  legalDocumentsSchema,
} from '../../src/area/area-settings.js';
import { generateTown } from './generate-town.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../../../areas/demo', import.meta.url)
);

async function readInputFile(fileName: string): Promise<unknown> {
  return JSON.parse(await readFile(new URL(fileName, import.meta.url), 'utf8'));
}

const summary = await importArea(
  {
    settings: areaSettingsSchema.parse(await readInputFile('area.json')),
    legalDocuments: legalDocumentsSchema.parse(
      await readInputFile('legal.json')
    ),
    ...generateTown(),
  },
  OUTPUT_DIRECTORY,
  console.log
);
console.log(formatSummary(summary));
