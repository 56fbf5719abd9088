// Tests what a query finds, and in which order, on a small town.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { PlaceIndex } from './place-index.js';

const TOWN_LINE = '85300 Neustadt';

function createPlace(name, kind, overrides = {}) {
  return {
    name,
    street: TOWN_LINE,
    lat: 48.5,
    lng: 11.5,
    kind,
    category: null,
    keywords: [],
    ...overrides,
  };
}

function createAddress(streetName, houseNumber, overrides = {}) {
  return createPlace(`${streetName} ${houseNumber}`, 'address', {
    streetName,
    houseNumber,
    ...overrides,
  });
}

function createStreet(name, houseNumbers = [], overrides = {}) {
  return [
    createPlace(name, 'street', overrides),
    ...houseNumbers.map(houseNumber =>
      createAddress(name, houseNumber, overrides)
    ),
  ];
}

const WEST = { lat: 48.5, lng: 11.45 };
const EAST = { lat: 48.5, lng: 11.55 };

const index = new PlaceIndex([
  ...createStreet('Lindenstraße', ['4', '14', '40']),
  ...createStreet('Alte Lindenstraße', ['4', '9']),
  ...createStreet('Ulmer Straße', ['1', '18', '18 1/2']),
  ...createStreet('Gartenstraße', ['10-14', '21-25', '23', '2a-2c']),
  ...createStreet('Mühlweg', ['2']),
  ...createStreet('Quellweg'),
  ...createStreet('Uferplatz', ['1']),
  ...createStreet('Schulstraße', ['1']),
  ...createStreet('Industriestraße'),
  ...createStreet('Ahornweg', ['7', '7b', '8a']),
  ...createStreet('Sankt-Martin-Straße', ['3']),
  ...createStreet('Dr.-Anna-Weber-Straße', ['5']),
  ...createStreet('Straße des 17. Juni', ['5', '17']),
  ...createStreet('Bahnhofstraße', ['5']),
  ...createStreet('Neumarkt'),
  ...createStreet('Oberhofer Straße', ['74']),
  ...createStreet('Dorfstraße', ['1'], WEST),
  ...createStreet('Dorfstraße', ['1'], { ...EAST, street: '85301 Neustadt' }),
  createPlace('Neustadt', 'locality'),
  createPlace('Westheim', 'locality', WEST),
  createPlace('Ostheim', 'locality', EAST),
  createPlace('Oberhof', 'locality'),
  createAddress('Oberhof', '3'),
  createPlace('Markt (Rathaus)', 'stop'),
  createPlace('Neustadt Hbf', 'station', { keywords: ['Bahnhof'] }),
  createPlace('Bahnhof-Apotheke', 'poi', { ...WEST, keywords: ['Apotheke'] }),
  createPlace('Sanitas', 'poi', { ...EAST, keywords: ['Apotheke'] }),
  createPlace('Frischkauf', 'poi', { street: 'Ulmer Straße 1' }),
  createPlace('Frischkauf', 'poi', { street: 'Mühlweg 2' }),
  createPlace('Müller', 'poi'),
  createPlace('Muller', 'poi'),
  createPlace("Anna's Brot & Wein", 'poi'),
  createPlace('Studio 54', 'poi'),
]);

function findNames(query, proximity?) {
  return index.searchPlaces(query, proximity).map(place => place.name);
}

function expectFirstResult(query, expectedName) {
  expect(findNames(query)[0]).toBe(expectedName);
}

describe('spelling', () => {
  it.each([
    ['Lindenstr. 4', 'Lindenstraße 4'],
    ['Lindenstr.4', 'Lindenstraße 4'],
    ['lindenstrasse 4', 'Lindenstraße 4'],
    ['LINDENSTRAẞE 4', 'Lindenstraße 4'],
    ['Ulmerstraße', 'Ulmer Straße'],
    ['Garten Straße', 'Gartenstraße'],
    ['Muehlweg', 'Mühlweg'],
    ['Muhlweg', 'Mühlweg'],
    ['Mu\u0308hlweg', 'Mühlweg'],
    ['Quellweg', 'Quellweg'],
    ['St. Martin Str 3', 'Sankt-Martin-Straße 3'],
    ['Doktor Anna Weber Straße 5', 'Dr.-Anna-Weber-Straße 5'],
    ['Uferpl. 1', 'Uferplatz 1'],
    ['Hauptbahnhof', 'Neustadt Hbf'],
    ['annas brot und wein', "Anna's Brot & Wein"],
    ['müller', 'Müller'],
    ['muller', 'Muller'],
  ])('finds "%s" as %s', expectFirstResult);
});

describe('typing errors', () => {
  it.each([
    ['Lidenstraße 4', 'Lindenstraße 4'],
    ['indenstraße 4', 'Lindenstraße 4'],
    ['Lnidenstraße 4', 'Lindenstraße 4'],
    ['Linddenstraße 4', 'Lindenstraße 4'],
    ['Lindemstraße 4', 'Lindenstraße 4'],
    ['Bahnofstrase 5', 'Bahnhofstraße 5'],
    ['Uerplatz 1', 'Uferplatz 1'],
    ['Gatrens', 'Gartenstraße'],
  ])('corrects "%s" to %s', expectFirstResult);
});

describe('word order and additions', () => {
  it.each([
    ['4 Lindenstraße', 'Lindenstraße 4'],
    ['Lindenstraße Alte 4', 'Alte Lindenstraße 4'],
    ['Weberstraße 5', 'Dr.-Anna-Weber-Straße 5'],
    ['Lindenstraße Nr. 4', 'Lindenstraße 4'],
    ['Lindenstraße 4, 85300 Neustadt', 'Lindenstraße 4'],
    ['Lindenstraße 4, 853', 'Lindenstraße 4'],
    ['Neustadt, Lindenstraße 4', 'Lindenstraße 4'],
    ['Lindenstraße 4, 85300 Neustadt, Deutschland', 'Lindenstraße 4'],
    ['Lidenstraße 4, Neustadt, Germany', 'Lindenstraße 4'],
    ['Lindenstraße 4 Hinterhaus', 'Lindenstraße 4'],
    ['Firma Beispiel, Lindenstraße 4', 'Lindenstraße 4'],
  ])('finds "%s" as %s', expectFirstResult);

  it.each(['Dorfstraße 1, 85301', 'Dorfstraße 1 Ostheim'])(
    'tells equal addresses apart by the addition in "%s"',
    query => {
      expect(index.searchPlaces(query, WEST)[0]).toMatchObject({
        name: 'Dorfstraße 1',
        ...EAST,
      });
    }
  );

  it.each(['Frischkauf Mühlweg', 'Frischkauf, Mühlweg 2'])(
    'tells branches apart by the street in "%s"',
    query => {
      expect(index.searchPlaces(query)[0]).toMatchObject({
        name: 'Frischkauf',
        street: 'Mühlweg 2',
      });
    }
  );
});

describe('house numbers', () => {
  it.each([
    ['Gartenstraße 12', 'Gartenstraße 10-14'],
    ['Gartenstraße 10 – 14', 'Gartenstraße 10-14'],
    ['Gartenstraße 2b', 'Gartenstraße 2a-2c'],
    ['Gartenstraße 23', 'Gartenstraße 23'],
    ['Ulmer Straße 18', 'Ulmer Straße 18'],
    ['Ulmer Straße 18½', 'Ulmer Straße 18 1/2'],
    ['Oberhof 3', 'Oberhof 3'],
    ['Oberhof 74', 'Oberhofer Straße 74'],
    ['Straße des 17. Juni', 'Straße des 17. Juni'],
    ['Straße des 17. Juni 5', 'Straße des 17. Juni 5'],
    ['Straße des 17. Juni 17', 'Straße des 17. Juni 17'],
    ['Studio 54', 'Studio 54'],
  ])('finds "%s" as %s', expectFirstResult);

  it('ranks 7b above 7 for "7 B"', () => {
    expect(findNames('Ahornweg 7 B')).toEqual([
      'Ahornweg 7b',
      'Ahornweg',
      'Ahornweg 7',
    ]);
  });

  it.each([
    ['Ahornweg 99', 'Ahornweg'],
    ['Ahornweg 7a', 'Ahornweg'],
    ['Gartenstraße 11', 'Gartenstraße'],
  ])(
    'answers the missing number in "%s" with the street alone',
    (query, streetName) => {
      expect(findNames(query)).toEqual([streetName]);
    }
  );

  it('ranks the typed street above another street that has the number', () => {
    expectFirstResult('Lindenstraße 9', 'Lindenstraße');
  });

  it('lists 8a below the street when there is no 8', () => {
    expect(findNames('Ahornweg 8')).toEqual(['Ahornweg', 'Ahornweg 8a']);
  });
});

describe('ranking', () => {
  it.each(['Schulstraße', 'Industriestraße', 'Quellweg'])(
    'keeps %s in the results for each of its prefixes',
    name => {
      for (let length = 2; length <= name.length; length++) {
        expect(findNames(name.slice(0, length))).toContain(name);
      }
    }
  );

  it('ranks a whole word above the end of a compound', () => {
    expect(findNames('Markt')).toEqual(['Markt (Rathaus)', 'Neumarkt']);
  });

  it('lists the station, the street, other places and then addresses', () => {
    expect(findNames('bahnhof')).toEqual([
      'Neustadt Hbf',
      'Bahnhofstraße',
      'Bahnhof-Apotheke',
      'Bahnhofstraße 5',
    ]);
  });

  it('finds places by their type, nearest first', () => {
    expect(findNames('Apotheke', EAST)).toEqual([
      'Sanitas',
      'Bahnhof-Apotheke',
    ]);
  });

  it.each([WEST, EAST])('breaks a tie by the distance to %o', proximity => {
    expect(index.searchPlaces('Dorfstraße 1', proximity)[0]).toMatchObject(
      proximity
    );
  });

  it('returns at most 8 results', () => {
    expect(findNames('straße')).toHaveLength(8);
  });
});

describe('queries without a result', () => {
  it.each([
    '',
    ' ,.- ',
    '🚌',
    'xyzzy',
    'Goethe Straße 4',
    'Goetheallee 4, 85300 Neustadt',
  ])('finds nothing for "%s"', query => {
    expect(findNames(query)).toEqual([]);
  });

  it('finds nothing in an area without places', () => {
    expect(new PlaceIndex([]).searchPlaces('Markt')).toEqual([]);
  });

  it('accepts any text', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 200 }), query => {
        expect(findNames(query).length).toBeLessThanOrEqual(8);
      })
    );
  });
});
