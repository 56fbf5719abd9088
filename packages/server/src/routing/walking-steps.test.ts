// Tests of the instructions of a walking route.
import { expect, test } from 'vitest';
import {
  createMainStreetTown,
  toCoordinate,
  toPoint,
} from '../../test/fixtures/town.js';
import { DEFAULT_MOBILITY_NEEDS } from '../common/mobility-needs.js';

async function findSteps(town, from, to) {
  const { routingService } = await town.importArea();
  return routingService.findWalkingRoute(
    toCoordinate(from),
    toCoordinate(to),
    DEFAULT_MOBILITY_NEEDS
  ).steps;
}

async function describeSteps(town, from, to) {
  const steps = await findSteps(town, from, to);
  return steps.map(step =>
    [step.maneuver, step.streetName, step.distanceM].filter(Boolean).join(' ')
  );
}

test('one street past several junctions is one instruction', async () => {
  const town = createMainStreetTown()
    .addStreet('Ahornweg', '200,0 200,90')
    .addStreet('Birkenweg', '400,0 400,90');
  expect(await describeSteps(town, [0, 20], [600, 0])).toEqual([
    'depart Hauptstraße 620',
    'arrive',
  ]);
});

test.each([
  [[400, 10], 'straight'],
  [[380, 60], 'slight_left'],
  [[300, 100], 'left'],
  [[220, 60], 'sharp_left'],
  [[380, -60], 'slight_right'],
  [[300, -100], 'right'],
  [[220, -60], 'sharp_right'],
])('a side street towards %j is announced as %s', async (end, maneuver) => {
  const town = createMainStreetTown().addStreet(
    'Ahornweg',
    `300,0 ${end.join()}`
  );
  const steps = await findSteps(town, [0, 0], end);
  expect(steps[1]).toMatchObject({ maneuver, streetName: 'Ahornweg' });
});

test('a step lies where its maneuver happens', async () => {
  const town = createMainStreetTown().addStreet('Ahornweg', '300,0 300,100');
  const [, turn] = await findSteps(town, [0, 20], [300, 100]);
  expect(toPoint(turn)).toEqual({
    x: expect.closeTo(300, 0),
    y: expect.closeTo(0, 0),
  });
});

test('a bend without a junction is no instruction', async () => {
  const town = createMainStreetTown().addStreet(
    'Hauptstraße',
    '1000,0 1000,200'
  );
  expect(await describeSteps(town, [900, 0], [1000, 200])).toEqual([
    'depart Hauptstraße 300',
    'arrive',
  ]);
});

test('a turn at a junction is announced although the street keeps its name', async () => {
  const town = createMainStreetTown().addStreet('Hauptstraße', '300,0 300,100');
  expect(await describeSteps(town, [0, 0], [300, 100])).toEqual([
    'depart Hauptstraße 300',
    'left Hauptstraße 100',
    'arrive',
  ]);
});

test('a short jog across another street is no instruction', async () => {
  const town = createMainStreetTown()
    .addStreet('Querstraße', '1000,0 1000,8 1000,100')
    .addStreet('Hauptstraße', '1000,8 1200,8');
  expect(await describeSteps(town, [900, 0], [1200, 8])).toEqual([
    'depart Hauptstraße 308',
    'arrive',
  ]);
});

test('two flights with a landing are one stairs instruction', async () => {
  const town = createMainStreetTown()
    .addWay('300,0 300,5', { highway: 'steps' })
    .addWay('300,5 300,8', { highway: 'footway' })
    .addWay('300,8 300,13', { highway: 'steps' })
    .addStreet('Bergweg', '300,13 300,113');
  expect(await describeSteps(town, [0, 0], [300, 113])).toEqual([
    'depart Hauptstraße 300',
    'stairs 13',
    'straight Bergweg 100',
    'arrive',
  ]);
});

test('a separately mapped pavement takes the name of its street', async () => {
  const town = createMainStreetTown()
    .addWay('0,0 0,6', { highway: 'footway' })
    .addWay('0,6 500,6', { highway: 'footway' });
  expect(await describeSteps(town, [100, 6], [400, 6])).toEqual([
    'depart Hauptstraße 300',
    'arrive',
  ]);
});
