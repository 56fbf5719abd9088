// Tests which places the import extracts from small sets of map elements.
import { describe, expect, it } from 'vitest';
import { buildDataset } from '../osm/dataset.js';
import { SkipLog } from '../skip-log.js';
import { extractPlaces } from './extract-places.js';

const boundary = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [11.4, 48.4],
        [11.6, 48.4],
        [11.6, 48.6],
        [11.4, 48.6],
        [11.4, 48.4],
      ],
    ],
  ],
};

let lastId = 2 ** 33;

function createNode(tags, lat = 48.5, lng = 11.5) {
  return { type: 'node', id: ++lastId, lat, lng, tags };
}

function createWay(tags, nodes) {
  return [
    ...nodes,
    { type: 'way', id: ++lastId, nodeIds: nodes.map(node => node.id), tags },
  ];
}

function createStreet(tags, latitudes) {
  const nodes = latitudes.map(lat => createNode(undefined, lat));
  return createWay({ highway: 'residential', ...tags }, nodes);
}

function createBuilding(tags) {
  const corners = [
    createNode(undefined, 48.5, 11.5),
    createNode(undefined, 48.5, 11.5002),
    createNode(undefined, 48.5002, 11.5002),
    createNode(undefined, 48.5002, 11.5),
  ];
  return createWay({ building: 'yes', ...tags }, [...corners, corners[0]]);
}

function createAddressTags(houseNumber, otherTags = {}) {
  return {
    'addr:street': 'Ahornweg',
    'addr:housenumber': houseNumber,
    ...otherTags,
  };
}

function extractKind(kind, elements, skipLog = new SkipLog()) {
  const context = { settings: { name: 'Neustadt' }, boundary, skipLog };
  return extractPlaces(buildDataset(elements, skipLog), context).filter(
    place => place.kind === kind
  );
}

describe('addresses', () => {
  it("places a building's address at its centre", () => {
    expect(
      extractKind('address', createBuilding(createAddressTags('7')))
    ).toMatchObject([{ name: 'Ahornweg 7', lat: 48.5001, lng: 11.5001 }]);
  });

  it('names an address after addr:place if it has no street', () => {
    const node = createNode({
      'addr:place': 'Oberhof',
      'addr:housenumber': '3',
    });
    expect(extractKind('address', [node])).toMatchObject([
      { name: 'Oberhof 3' },
    ]);
  });

  it.each([
    ['7 B', ['7b']],
    ['1, 3;5', ['1', '3', '5']],
    ['7a,b', ['7a', '7b']],
    ['10 – 14', ['10-14']],
    ['18 1/2', ['18 1/2']],
  ])('reads the house number "%s" as %j', (value, expectedNumbers) => {
    const addresses = extractKind('address', [
      createNode(createAddressTags(value)),
    ]);
    expect(addresses.map(address => address.houseNumber)).toEqual(
      expectedNumbers
    );
  });

  it('merges an address that is on a node and on its building', () => {
    const elements = [
      createNode(createAddressTags('7B')),
      ...createBuilding(createAddressTags('7b')),
    ];
    expect(extractKind('address', elements)).toHaveLength(1);
  });

  it('keeps equal addresses of different villages', () => {
    const nodes = [48.45, 48.55].map(lat =>
      createNode(createAddressTags('7'), lat)
    );
    expect(extractKind('address', nodes)).toHaveLength(2);
  });

  it('leaves out an address outside the boundary', () => {
    expect(
      extractKind('address', [createNode(createAddressTags('7'), 49)])
    ).toEqual([]);
  });

  it('reports an address without a street as skipped', () => {
    const skipLog = new SkipLog();
    extractKind('address', [createNode({ 'addr:housenumber': '7' })], skipLog);
    expect([...skipLog.countsByReason]).toEqual([
      ['addresses without a street or place', 1],
    ]);
  });

  it('takes a missing postcode and town from the nearest address', () => {
    const [address] = extractKind('address', [
      createNode(createAddressTags('7')),
      createNode(
        createAddressTags('9', {
          'addr:postcode': '85300',
          'addr:city': 'Altdorf',
        }),
        48.501
      ),
    ]);
    expect(address.street).toBe('85300 Altdorf');
  });

  it('replaces a town name that is mistyped on one of many addresses', () => {
    const nodes = Array.from({ length: 200 }, (_, index) =>
      createNode(
        createAddressTags(`${index + 1}`, {
          'addr:city': index === 0 ? 'Altdor' : 'Altdorf',
        })
      )
    );
    expect(extractKind('address', nodes)[0].street).toBe('Altdorf');
  });
});

describe('streets', () => {
  it('merges the ways of a street and places it at its middle', () => {
    const elements = [
      ...createStreet({ name: 'Ahornweg' }, [48.5, 48.501]),
      ...createStreet({ name: 'Ahornweg' }, [48.501, 48.502]),
    ];
    expect(extractKind('street', elements)).toMatchObject([
      { name: 'Ahornweg', lat: 48.501 },
    ]);
  });

  it('keeps equal street names of different villages', () => {
    const elements = [
      ...createStreet({ name: 'Dorfstraße' }, [48.45, 48.451]),
      ...createStreet({ name: 'Dorfstraße' }, [48.55, 48.551]),
    ];
    expect(extractKind('street', elements)).toHaveLength(2);
  });

  it('adds a street that only its addresses name', () => {
    expect(
      extractKind('street', [createNode(createAddressTags('7'))])
    ).toMatchObject([{ name: 'Ahornweg' }]);
  });

  it.each(['motorway', 'proposed'])('leaves out highway=%s', highway => {
    expect(
      extractKind(
        'street',
        createStreet({ name: 'Umgehung', highway }, [48.5, 48.501])
      )
    ).toEqual([]);
  });
});

describe('named places', () => {
  it.each([
    [{ railway: 'station' }, 'station', null],
    [{ highway: 'bus_stop' }, 'stop', null],
    [{ place: 'hamlet' }, 'locality', null],
    [{ amenity: 'pharmacy' }, 'poi', 'health'],
    [{ shop: 'kiosk' }, 'poi', 'shop'],
    [{ office: 'lawyer' }, 'poi', 'other'],
  ])('classifies %j as %s, %s', (tags, kind, category) => {
    expect(
      extractKind(kind, [createNode({ name: 'Lindenhof', ...tags })])
    ).toMatchObject([{ name: 'Lindenhof', category }]);
  });

  it('lists the type and the alternative names as keywords', () => {
    const node = createNode({
      name: 'Lichtspiele',
      amenity: 'cinema',
      alt_name: 'Roxy; Capitol',
    });
    expect(extractKind('poi', [node])[0].keywords).toEqual([
      'Kino',
      'cinema',
      'Roxy',
      'Capitol',
    ]);
  });

  it('merges a shop with its building and takes the address from it', () => {
    const elements = [
      createNode({ name: 'Frischkauf', shop: 'supermarket' }),
      ...createBuilding(createAddressTags('7', { name: 'Frischkauf' })),
    ];
    expect(extractKind('poi', elements)).toMatchObject([
      { category: 'shop', street: 'Ahornweg 7' },
    ]);
  });

  it('merges the two sides of a bus stop and names the nearest street', () => {
    const elements = [
      ...[48.5, 48.5003].map(lat =>
        createNode({ name: 'Markt', highway: 'bus_stop' }, lat)
      ),
      ...createStreet({ name: 'Ahornweg' }, [48.5, 48.501]),
    ];
    expect(extractKind('stop', elements)).toMatchObject([
      { name: 'Markt', street: 'Ahornweg' },
    ]);
  });

  it('leaves out a named element that is no destination', () => {
    const node = createNode({
      name: 'Wanderweg 3',
      tourism: 'information',
      information: 'guidepost',
    });
    expect(extractKind('poi', [node])).toEqual([]);
  });
});
