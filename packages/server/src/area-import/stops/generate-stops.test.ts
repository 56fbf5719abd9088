// Tests of where stops are generated and how they are named.
import { describe, expect, test } from 'vitest';
import {
  createBoundary,
  createMainStreetTown,
  toPoint,
} from '../../../test/fixtures/town.js';

async function generateStops(town, inputOverrides = {}) {
  const { routingService } = await town.importArea(inputOverrides);
  return routingService.stops.map(stop => ({ ...stop, ...toPoint(stop) }));
}

async function generateNames(town) {
  return (await generateStops(town)).map(stop => stop.name);
}

function createBuiltUpTown() {
  const town = createMainStreetTown();
  for (let index = 0; index <= 40; index++)
    town.addAddress('Hauptstraße', index + 1, [index * 25, 15]);
  return town;
}

describe('placement', () => {
  /** A side street with `tags`, and a house at its far end. */
  async function hasStopOnSideStreet(tags) {
    const town = createMainStreetTown()
      .addStreet('Waldweg', '500,0 500,600', tags)
      .addAddress('Waldweg', 1, [515, 580]);
    return (await generateStops(town)).some(stop => stop.y > 1);
  }

  test('a public dead end gets a stop', async () => {
    expect(await hasStopOnSideStreet({})).toBe(true);
  });

  test.each([
    { highway: 'motorway', oneway: 'no' },
    { highway: 'trunk' },
    { highway: 'primary_link' },
    { bridge: 'yes' },
    { tunnel: 'yes' },
    { junction: 'roundabout', oneway: 'no' },
    { access: 'private' },
    { highway: 'service', service: 'driveway' },
    { highway: 'footway' },
  ])('a way tagged %j gets none', async tags => {
    expect(await hasStopOnSideStreet(tags)).toBe(false);
  });

  test.each(['yes', '-1'])(
    'a dead end with oneway=%s, a trap for vehicles, gets none',
    async oneway => {
      expect(await hasStopOnSideStreet({ oneway })).toBe(false);
    }
  );

  test('stops lie inside the boundary', async () => {
    const boundary = createBoundary('-50,-50 400,-50 400,50 -50,50');
    const stops = await generateStops(createBuiltUpTown(), { boundary });
    expect(Math.max(...stops.map(stop => stop.x))).toBeLessThanOrEqual(400);
  });

  test('a few stops give every address a walk of at most 200 m', async () => {
    const { summary } = await createBuiltUpTown().importArea();
    expect(summary.stopCoverage).toContainEqual({
      maxWalkM: 200,
      addressCount: 41,
    });
    expect(summary.stopCount).toBeLessThanOrEqual(4);
  });

  test('a corner stop keeps clear of the junction', async () => {
    const town = createMainStreetTown().addStreet('Ahornweg', '500,0 500,100');
    const stops = await generateStops(town);
    const stop = stops.find(({ name }) => name.includes(' / '));
    expect(Math.hypot(stop.x - 500, stop.y)).toBeGreaterThan(10);
  });
});

describe('names', () => {
  test('a stop along a street is named after a house', async () => {
    const town = createMainStreetTown().addAddress(
      'Hauptstraße',
      12,
      [500, 15]
    );
    expect(await generateNames(town)).toEqual(['Hauptstraße 12']);
  });

  test('a corner is preferred, and named after both streets', async () => {
    const town = createMainStreetTown()
      .addStreet('Ahornweg', '500,0 500,100')
      .addAddress('Ahornweg', 1, [515, 60]);
    expect(await generateNames(town)).toEqual([
      expect.stringMatching(
        /^(Hauptstraße \/ Ahornweg|Ahornweg \/ Hauptstraße)$/
      ),
    ]);
  });

  test('a stop far from its house is named as a turnoff', async () => {
    const town = createMainStreetTown().addNode([500, 150], {
      'addr:place': 'Oberhof',
      'addr:housenumber': '3',
    });
    expect(await generateNames(town)).toEqual(['Abzweig Oberhof 3']);
  });

  test('both platforms of a bus stop become one stop with its name', async () => {
    const town = createMainStreetTown()
      .addNode([470, 6], { highway: 'bus_stop', name: 'Schule' })
      .addNode([530, -6], { highway: 'bus_stop', name: 'Schule' });
    expect(await generateNames(town)).toEqual(['Schule']);
  });

  test('distant bus stops of one name get distinct names', async () => {
    const town = createMainStreetTown()
      .addNode([200, 6], { highway: 'bus_stop', name: 'Kirche' })
      .addNode([800, 6], { highway: 'bus_stop', name: 'Kirche' });
    expect(await generateNames(town)).toEqual([
      'Kirche',
      'Kirche (Hauptstraße)',
    ]);
  });

  test('a platform number is no stop name', async () => {
    const town = createBuiltUpTown().addNode([500, -6], {
      highway: 'bus_stop',
      name: '7',
    });
    expect(await generateNames(town)).not.toContain('7');
  });

  test('two corners of the same streets do not share a name', async () => {
    const town = createMainStreetTown()
      .addStreet('Ring', '0,0 0,50 900,50 900,0')
      .addStreet('Hauptstraße', '-100,0 0,0');
    const cornerNames = (await generateNames(town)).filter(name =>
      name.includes(' / ')
    );
    expect(cornerNames).toHaveLength(1);
  });

  test('a stop keeps its id when the next extract has more stops', async () => {
    const town = createMainStreetTown().addNode([200, 6], {
      highway: 'bus_stop',
      name: 'Schule',
    });
    const [{ id }] = await generateStops(town);
    town.addNode([800, 6], { highway: 'bus_stop', name: 'Bahnhof' });
    expect(await generateStops(town)).toContainEqual(
      expect.objectContaining({ id, name: 'Schule' })
    );
  });
});
