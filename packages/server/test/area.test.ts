// HTTP tests of the area, legal, stop and walking routes, on the demo town.
import polyline from '@mapbox/polyline';
import { describe, expect, test } from 'vitest';
import { serviceAreaSchema } from '../src/area/area.dto.js';
import { isInsidePolygon } from '../src/area/geometry.js';
import { walkingRouteSchema } from '../src/routing/routing.dto.js';
import { useTestSystem } from './support/test-system.js';

const system = useTestSystem();

describe('GET /area', () => {
  test('describes the area to a guest', async () => {
    const { body } = await system.guest.get('/area').expect(200);
    expect(serviceAreaSchema.parse(body)).toMatchObject({
      timezone: 'Europe/Berlin',
      polygon: { type: 'MultiPolygon' },
      serviceHours: null,
      serviceStatus: { isOpen: true, closesAt: null, nextServiceAt: null },
    });
  });
});

describe('GET /legal', () => {
  async function getTexts(query, acceptLanguage = '') {
    const { body } = await system.guest
      .get('/legal')
      .query(query)
      .set('Accept-Language', acceptLanguage)
      .expect(200);
    return body;
  }

  test('translates the terms and the privacy notice', async () => {
    const german = await getTexts({ language: 'de' });
    const english = await getTexts({ language: 'en' });
    expect(english.terms).not.toEqual(german.terms);
    expect(english.privacy).not.toEqual(german.privacy);
  });

  test('falls back to Accept-Language', async () => {
    expect(await getTexts({}, 'en-GB')).toEqual(
      await getTexts({ language: 'en' })
    );
  });

  test('refuses an unknown language', async () => {
    const { body } = await system.guest.get('/legal?language=fr').expect(400);
    expect(body.fields).toHaveProperty('language');
  });
});

describe('GET /stops', () => {
  test('lists stops with distinct names', async () => {
    const { body: stops } = await system.guest.get('/stops').expect(200);
    expect(stops.length).toBeGreaterThan(20);
    expect(new Set(stops.map(stop => stop.name)).size).toBe(stops.length);
  });

  test('lists only stops inside the area', async () => {
    const { body: stops } = await system.guest.get('/stops');
    const { body: area } = await system.guest.get('/area');
    expect(stops.filter(stop => !isInsidePolygon(stop, area.polygon))).toEqual(
      []
    );
  });
});

describe('GET /walk', () => {
  function requestWalk(queryOverrides = {}) {
    const { from, to } = system.trip;
    return system.guest.get('/walk').query({ from, to, ...queryOverrides });
  }

  test('returns a polyline from door to door', async () => {
    const { body } = await requestWalk().expect(200);
    const positions = polyline.decode(walkingRouteSchema.parse(body).polyline);
    const expectNear = coordinate =>
      coordinate.split(',').map(degrees => expect.closeTo(Number(degrees), 4));
    expect(positions.at(0)).toEqual(expectNear(system.trip.from));
    expect(positions.at(-1)).toEqual(expectNear(system.trip.to));
  });

  test('returns steps that add up to the distance', async () => {
    const { body } = await requestWalk();
    expect(body.steps.reduce((sum, step) => sum + step.distanceM, 0)).toBe(
      body.distanceM
    );
  });

  test('applies walkingSpeed', async () => {
    const { body } = await requestWalk({ walkingSpeed: 'slow' });
    expect(body.minutes).toBe(Math.ceil(body.distanceM / 50));
  });

  test.each([
    ['false', true],
    ['true', false],
  ])(
    'applies stepFree=%s between the ends of the station stairs',
    async (stepFree, usesStairs) => {
      const { body } = await requestWalk({
        from: '48.505719,11.493175',
        to: '48.50643,11.492671',
        stepFree,
      });
      expect(body.steps.some(step => step.maneuver === 'stairs')).toBe(
        usesStairs
      );
    }
  );

  test('answers no_walking_route far from any path', async () => {
    const { body } = await requestWalk({ to: '-33.9,151.2' }).expect(422);
    expect(body.code).toBe('no_walking_route');
  });

  test.each([
    ['from', undefined],
    ['from', '48.5'],
    ['to', '91,11.5'],
    ['stepFree', 'maybe'],
    ['walkingSpeed', 'fast'],
  ])('refuses %s=%s', async (parameter, value) => {
    const { body } = await requestWalk({ [parameter]: value }).expect(400);
    expect(body).toMatchObject({
      code: 'validation_failed',
      fields: { [parameter]: expect.any(String) },
    });
  });
});
