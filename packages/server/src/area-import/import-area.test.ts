// Tests of the import as a whole: operator stops, faults and the command line.
import { spawnSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { createInputDirectory } from '../../test/fixtures/input-directory.js';
import {
  createBoundary,
  createMainStreetTown,
  createStop,
  createTemporaryDirectory,
  Town,
} from '../../test/fixtures/town.js';
import { importArea } from './import-area.js';
import { readAreaInput } from './input/read-area-input.js';
import { formatSummary } from './summary.js';

const DISTANT_BOUNDARY = createBoundary('9000,0 9500,0 9500,500');
const STOPS = [createStop('Markt', [100, 0]), createStop('Schule', [800, 0])];

describe('operator stops', () => {
  test('replace the generated ones', async () => {
    const { routingService } = await createMainStreetTown().importArea({
      operatorStops: STOPS,
    });
    expect(routingService.stops).toEqual(STOPS);
  });

  test.each([
    [[5000, 0], /1 {2}stops of stops\.csv outside the boundary/],
    [[500, 300], /more than 100 m from a street: Feld/],
  ])('one at %j is skipped and reported', async (position, expectedLine) => {
    const operatorStops = [...STOPS, createStop('Feld', position)];
    const { routingService, summary } = await createMainStreetTown().importArea(
      { operatorStops }
    );
    expect(routingService.stops).toEqual(STOPS);
    expect(formatSummary(summary)).toMatch(expectedLine);
  });

  test('with swapped columns fail the import', async () => {
    const operatorStops = STOPS.map(stop => ({
      ...stop,
      lat: stop.lng,
      lng: stop.lat,
    }));
    await expect(
      createMainStreetTown().importArea({ operatorStops })
    ).rejects.toThrow(/stops\.csv: 0 of 2 .*swapped/);
  });
});

describe('coverage of the boundary', () => {
  test('a boundary outside the extract fails, naming both files', async () => {
    await expect(
      createMainStreetTown().importArea({ boundary: DISTANT_BOUNDARY })
    ).rejects.toThrow(
      /boundary\.geojson: .* lies outside the extract map\.osm\.pbf/
    );
  });

  test('a boundary that reaches far beyond the extract gets a warning', async () => {
    const boundary = createBoundary('-50,-50 9000,-50 9000,50 -50,50');
    const { summary } = await createMainStreetTown().importArea({ boundary });
    expect(formatSummary(summary)).toMatch(/Warning: .* lies partly outside/);
  });

  test('an extract without streets fails', async () => {
    await expect(new Town().addNode([0, 0]).importArea()).rejects.toThrow(
      /map\.osm\.pbf: .*no streets/
    );
  });

  test('an area in which no vehicle can stop fails', async () => {
    const town = new Town().addWay('0,0 100,0', { highway: 'footway' });
    await expect(town.importArea()).rejects.toThrow(/no public street/);
  });
});

describe('an existing output directory', () => {
  function readContents(directory) {
    return readdirSync(directory).map(name => [
      name,
      readFileSync(path.join(directory, name), 'utf8'),
    ]);
  }

  test('stays intact when the import fails', async () => {
    const { directory } = await createMainStreetTown().importArea();
    const contents = readContents(directory);
    const input = await readAreaInput(createInputDirectory());
    await expect(
      importArea({ ...input, operatorStops: [] }, directory)
    ).rejects.toThrow();
    expect(readContents(directory)).toEqual(contents);
  });

  test('keeps its tiles when the import succeeds', async () => {
    const directory = createTemporaryDirectory();
    mkdirSync(path.join(directory, 'tiles'));
    await importArea(await readAreaInput(createInputDirectory()), directory);
    expect(readdirSync(directory)).toContain('tiles');
  });
});

describe('the command', () => {
  function runCommand(inputDirectory, outputDirectory) {
    return spawnSync(
      process.execPath,
      [
        '--import',
        '@swc-node/register/esm-register',
        'src/area-import/main.ts',
        '.',
        outputDirectory,
      ],
      { encoding: 'utf8', env: { ...process.env, INIT_CWD: inputDirectory } }
    );
  }

  test('resolves paths where it was typed, shows progress and ends with a summary', () => {
    const { status, stdout } = runCommand(createInputDirectory(), 'output');
    expect(status).toBe(0);
    expect(stdout).toMatch(
      /Generating stops.*1 {2}addresses.*100\.0% {2}of addresses/s
    );
  });

  test('refuses to overwrite its input, in one line', () => {
    const { status, stderr } = runCommand(createInputDirectory(), '.');
    expect(status).toBe(1);
    expect(stderr).toMatch(
      /^Import failed\. .*must differ from the input directory.*\n$/
    );
  });
});
