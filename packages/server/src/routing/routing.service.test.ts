// Tests of stop candidates and driving routes.
import { describe, expect, test } from 'vitest';
import {
  createMainStreetTown,
  createStop,
  toCoordinate,
} from '../../test/fixtures/town.js';
import { DEFAULT_MOBILITY_NEEDS } from '../common/mobility-needs.js';

describe('findStopCandidates', () => {
  async function findCandidates(town, stopPositions, position, needs = {}) {
    const operatorStops = Object.entries(stopPositions).map(
      ([name, stopPosition]) => createStop(name, stopPosition)
    );
    const { routingService } = await town.importArea({ operatorStops });
    return routingService
      .findStopCandidates(toCoordinate(position), 'to_stop', {
        ...DEFAULT_MOBILITY_NEEDS,
        ...needs,
      })
      .map(({ stop, route }) => `${stop.name} ${route.distanceM}`);
  }

  test('returns the three nearest stops, nearest first', async () => {
    const stops = { A: [0, 0], B: [250, 0], C: [420, 0], D: [500, 0] };
    expect(
      await findCandidates(createMainStreetTown(), stops, [400, 10])
    ).toEqual(['C 30', 'D 110', 'B 160']);
  });

  test('leaves out a stop that is more than 1,000 m away on foot', async () => {
    const stops = { A: [949, 0], B: [951, 0] };
    expect(
      await findCandidates(createMainStreetTown(), stops, [0, 50])
    ).toEqual(['A 999']);
  });

  test.each([{ waterway: 'river' }, { highway: 'motorway' }])(
    'reaches a stop 30 m away across %j only over the bridge',
    async obstacleTags => {
      const town = createMainStreetTown()
        .addWay('-100,15 500,15', obstacleTags)
        .addStreet('Brücke', '400,0 400,30', { bridge: 'yes' })
        .addStreet('Uferstraße', '400,30 0,30');
      const stops = { across: [100, 30], along: [300, 0] };
      expect(await findCandidates(town, stops, [100, 0])).toEqual([
        'along 200',
        'across 630',
      ]);
    }
  );

  test('ranks by the step-free walk for a step-free rider', async () => {
    const town = createMainStreetTown()
      .addWay('0,0 0,50', { highway: 'steps' })
      .addStreet('Bergweg', '300,0 300,50 0,50');
    const stops = { uphill: [0, 50], level: [200, 0] };
    expect(
      await findCandidates(town, stops, [0, 0], { stepFree: true })
    ).toEqual(['level 200', 'uphill 650']);
  });

  test('returns nothing far from any path', async () => {
    const stops = { A: [0, 0], B: [500, 0] };
    expect(
      await findCandidates(createMainStreetTown(), stops, [500, 800])
    ).toEqual([]);
  });

  test('the route from a stop is the walking route from there', async () => {
    const town = createMainStreetTown().addStreet('Ahornweg', '300,0 300,200');
    const operatorStops = [
      createStop('A', [150, 0]),
      createStop('B', [900, 0]),
    ];
    const { routingService } = await town.importArea({ operatorStops });
    const destination = toCoordinate([320, 150]);
    const [{ stop, route }] = routingService.findStopCandidates(
      destination,
      'from_stop',
      DEFAULT_MOBILITY_NEEDS
    );
    expect(route).toEqual(
      routingService.findWalkingRoute(stop, destination, DEFAULT_MOBILITY_NEEDS)
    );
  });
});

describe('findDrivingRoute', () => {
  /** A block of 100 by 200 m whose western side has `tags`. */
  function createBlockTown(tags) {
    return createMainStreetTown()
      .addStreet('Ringstraße', '100,0 100,200 0,200')
      .addWay('0,0 0,100 0,200', tags);
  }

  async function measureDrive(town, from, to) {
    const { routingService } = await town.importArea();
    return routingService.findDrivingRoute(toCoordinate(from), toCoordinate(to))
      .distanceM;
  }

  test.each([
    [{ highway: 'residential' }, 200],
    [{ highway: 'residential', oneway: 'yes' }, 200],
    [{ highway: 'residential', oneway: '-1' }, 400],
    [{ highway: 'residential', motor_vehicle: 'no' }, 400],
    [{ highway: 'footway' }, 400],
  ])(
    'with a direct way tagged %j the drive is %i m',
    async (tags, distanceM) => {
      expect(await measureDrive(createBlockTown(tags), [0, 0], [0, 200])).toBe(
        distanceM
      );
    }
  );

  test('goes around the block to a point behind it in a one-way street', async () => {
    const town = createBlockTown({ highway: 'residential', oneway: 'yes' });
    expect(await measureDrive(town, [0, 120], [0, 80])).toBe(560);
  });

  test('does not pass a bollard', async () => {
    const town = createBlockTown({ highway: 'residential' }).addNode([0, 100], {
      barrier: 'bollard',
    });
    expect(await measureDrive(town, [0, 0], [0, 200])).toBe(400);
  });
});
