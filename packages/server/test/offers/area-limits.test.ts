// GET /offers in an area with service hours, and with land far from any stop.
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { applyDefaults } from '../../dev/default-environment.js';
import {
  createRideScenarios,
  summarizeError,
} from '../rides/ride-scenarios.js';
import { useTestSystem } from '../support/test-system.js';

const SERVICE_START = '2027-03-01T04:30:00.000Z';
const REMOTE_COORDINATE = '48.9,11.9';

function createAreaDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'ortolo-area-'));
  cpSync(applyDefaults({}).AREA_DIRECTORY, directory, {
    recursive: true,
    filter: path => basename(path) !== 'tiles',
  });
  const manifestPath = join(directory, 'area.json');
  const manifest = {
    ...JSON.parse(readFileSync(manifestPath, 'utf8')),
    serviceHours: [
      { weekdays: [1, 2, 3, 4, 5, 6, 7], startTime: '05:30', endTime: '23:00' },
    ],
    polygon: {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [11, 48],
            [12, 48],
            [12, 49],
            [11, 49],
            [11, 48],
          ],
        ],
      ],
    },
  };
  writeFileSync(manifestPath, JSON.stringify(manifest));
  return directory;
}

const areaDirectory = createAreaDirectory();
afterAll(() => rmSync(areaDirectory, { recursive: true }));

// The tests run in the order of the clock, which starts at 03:00 local time.
const system = useTestSystem({
  environment: { AREA_DIRECTORY: areaDirectory },
  startTime: '2027-03-01T02:00:00Z',
});
const { advanceClockTo } = createRideScenarios(system);

test('a request at 03:00 says that service starts at 05:30', async () => {
  expect(summarizeError(await system.guest.requestOffers())).toMatchObject({
    status: 422,
    code: 'outside_service_hours',
    nextServiceAt: SERVICE_START,
  });
});

test('a request at 05:30 gets offers', async () => {
  await advanceClockTo(SERVICE_START);
  expect(await system.guest.listOffers()).not.toEqual([]);
});

test.each(['from', 'to'])(
  'the refusal says that %s has no stop nearby',
  async field => {
    await advanceClockTo(SERVICE_START);
    const response = await system.guest.requestOffers({
      [field]: REMOTE_COORDINATE,
    });
    expect(summarizeError(response)).toMatchObject({
      status: 422,
      code: 'no_stop_nearby',
      field,
    });
  }
);
