// Tests of which way a walking route takes.
import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import {
  createMainStreetTown,
  toCoordinate,
  toPoint,
} from '../../test/fixtures/town.js';
import { DEFAULT_MOBILITY_NEEDS } from '../common/mobility-needs.js';

async function findRoute(town, from, to, needs = {}) {
  const { routingService } = await town.importArea();
  return routingService.findWalkingRoute(toCoordinate(from), toCoordinate(to), {
    ...DEFAULT_MOBILITY_NEEDS,
    ...needs,
  });
}

function decodePositions(route) {
  return polyline
    .decode(route.polyline)
    .map(([lat, lng]) => toPoint({ lat, lng }))
    .map(({ x, y }) => [x, y].map(metres => Math.round(metres / 5) * 5 || 0));
}

/** From 0,0 to 0,100 it is 100 m over the shortcut, and 500 m around it. */
function createShortcutTown(shortcutTags) {
  return createMainStreetTown()
    .addStreet('Ringstraße', '200,0 200,100 0,100')
    .addWay('0,0 0,40 0,50 0,60 0,100', shortcutTags);
}

describe('snapping', () => {
  test('a route runs from door to door', async () => {
    const route = await findRoute(
      createMainStreetTown(),
      [120, 20],
      [180, -30]
    );
    expect(decodePositions(route)).toEqual([
      [120, 20],
      [120, 0],
      [180, 0],
      [180, -30],
    ]);
    expect(route.distanceM).toBe(110);
  });

  test('a connected street 20 m away wins over an isolated path 5 m away', async () => {
    const town = createMainStreetTown().addWay('100,25 200,25', {
      highway: 'path',
    });
    const route = await findRoute(town, [150, 20], [500, 0]);
    expect(decodePositions(route)[1]).toEqual([150, 0]);
  });

  test('a point 800 m from any path has no route', async () => {
    expect(
      await findRoute(createMainStreetTown(), [500, 800], [0, 0])
    ).toBeNull();
  });

  test('a point does not join a nearer street across a river', async () => {
    const town = createMainStreetTown()
      .addStreet('Uferweg', '500,0 500,70 0,70')
      .addWay('-100,10 600,10', { waterway: 'river' });
    const route = await findRoute(town, [100, 20], [100, 0]);
    expect(decodePositions(route)[1]).toEqual([100, 70]);
  });

  test('a point does not join a tunnel beneath it', async () => {
    const town = createMainStreetTown().addStreet(
      'Tunnel',
      '0,0 0,50 300,50 300,0',
      { tunnel: 'yes' }
    );
    const route = await findRoute(town, [150, 50], [500, 0]);
    expect(decodePositions(route)[1]).toEqual([150, 0]);
  });

  test('the walk from a point to itself has no length', async () => {
    const route = await findRoute(createMainStreetTown(), [150, 40], [150, 40]);
    expect(route).toMatchObject({ distanceM: 0, minutes: 0 });
  });
});

describe('access', () => {
  test.each([
    [{ highway: 'footway' }, 100],
    [{ highway: 'service', access: 'no', foot: 'yes' }, 100],
    [{ highway: 'track', access: 'agricultural' }, 100],
    [{ highway: 'residential', oneway: '-1' }, 100],
    [{ highway: 'path', foot: 'no' }, 500],
    [{ highway: 'service', access: 'private' }, 500],
    [{ highway: 'motorway' }, 500],
    [{ highway: 'primary', motorroad: 'yes' }, 500],
    [{ highway: 'construction' }, 500],
  ])('with a shortcut tagged %j the walk is %i m', async (tags, distanceM) => {
    const route = await findRoute(createShortcutTown(tags), [0, 0], [0, 100]);
    expect(route.distanceM).toBe(distanceM);
  });

  test.each([
    [{ barrier: 'gate' }, 100],
    [{ barrier: 'bollard' }, 100],
    [{ barrier: 'gate', access: 'private' }, 500],
    [{ barrier: 'gate', locked: 'yes' }, 500],
  ])('with a barrier tagged %j the walk is %i m', async (tags, distanceM) => {
    const town = createShortcutTown({ highway: 'footway' }).addNode(
      [0, 50],
      tags
    );
    expect((await findRoute(town, [0, 0], [0, 100])).distanceM).toBe(distanceM);
  });
});

describe('main roads', () => {
  function createParallelTown(roadTags) {
    return createMainStreetTown()
      .addWay('0,0 0,400', { highway: 'primary', ...roadTags })
      .addWay('0,0 -30,0 -30,400 0,400', { highway: 'footway' });
  }

  test('a slightly longer footway wins over a road without a pavement', async () => {
    const route = await findRoute(
      createParallelTown({ sidewalk: 'no' }),
      [0, 0],
      [0, 400]
    );
    expect(route.distanceM).toBe(460);
  });

  test('a road with a pavement wins over a longer footway', async () => {
    const route = await findRoute(
      createParallelTown({ sidewalk: 'both' }),
      [0, 0],
      [0, 400]
    );
    expect(route.distanceM).toBe(400);
  });
});

describe('mobility needs', () => {
  test.each([
    [false, 100],
    [true, 500],
  ])(
    'with stepFree %s the walk past a flight of stairs is %i m',
    async (stepFree, distanceM) => {
      const town = createShortcutTown({ highway: 'steps' });
      expect(
        (await findRoute(town, [0, 0], [0, 100], { stepFree })).distanceM
      ).toBe(distanceM);
    }
  );

  test('a step-free route avoids a stile', async () => {
    const town = createShortcutTown({ highway: 'path' }).addNode([0, 50], {
      barrier: 'stile',
    });
    expect(
      (await findRoute(town, [0, 0], [0, 100], { stepFree: true })).distanceM
    ).toBe(500);
  });

  test.each([
    ['normal', 400, 5],
    ['normal', 410, 6],
    ['slow', 400, 8],
  ])(
    'at %s speed %i m take %i minutes',
    async (walkingSpeed, distanceM, minutes) => {
      const route = await findRoute(
        createMainStreetTown(),
        [0, 0],
        [distanceM, 0],
        { walkingSpeed }
      );
      expect(route.minutes).toBe(minutes);
    }
  );
});
