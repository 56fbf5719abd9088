// Tests the place routes over HTTP, on the demo town.
import { describe, expect, it } from 'vitest';
import { AreaService } from '../src/area/area.service.js';
import { useTestSystem } from './support/test-system.js';

const system = useTestSystem();

function listRecords(kind) {
  return system.app
    .get(AreaService)
    .readFile('places.json')
    .filter(place => place.kind === kind);
}

describe('GET /places', () => {
  it('answers a guest with the public fields of an address', async () => {
    const [{ name, street, lat, lng }] = listRecords('address');

    const response = await system.guest
      .get('/places')
      .query({ q: name })
      .expect(200);

    expect(response.body[0]).toEqual({
      name,
      street,
      lat,
      lng,
      kind: 'address',
      category: null,
    });
  });

  it('puts the equal match nearest to proximity first', async () => {
    for (const { name, lat, lng } of listRecords('stop').slice(0, 3)) {
      const response = await system.guest
        .get('/places')
        .query({ q: 'Bushaltestelle', proximity: `${lat},${lng}` });

      expect(response.body[0].name).toBe(name);
    }
  });

  it('answers a blank query with an empty list', async () => {
    await system.guest.get('/places').query({ q: ' ' }).expect(200, []);
  });

  it.each([
    ['a missing q', {}, 'q'],
    ['an oversized q', { q: 'a'.repeat(201) }, 'q'],
    ['a NUL in q', { q: 'Markt\0' }, 'q'],
    ['a malformed proximity', { q: 'Markt', proximity: 'here' }, 'proximity'],
  ])('rejects %s', async (_description, query, fieldName) => {
    const response = await system.guest.get('/places').query(query).expect(400);

    expect(Object.keys(response.body.fields)).toEqual([fieldName]);
  });
});

describe('GET /places/reverse', () => {
  it('returns the nearest place', async () => {
    const [{ lat, lng }] = listRecords('address');

    const response = await system.guest
      .get('/places/reverse')
      .query({ coordinate: `${lat + 0.000005},${lng}` })
      .expect(200);

    expect(response.body).toMatchObject({ lat, lng });
  });

  it('refuses a coordinate outside the service area', async () => {
    const response = await system.guest
      .get('/places/reverse')
      .query({ coordinate: '0,0' })
      .expect(422);

    expect(response.body.code).toBe('outside_service_area');
  });
});
