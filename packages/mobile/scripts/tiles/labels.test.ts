// Tests label placement on streets given in points at zoom level 17.
import { placeLabels } from './labels';
import { unprojectPoint } from './mercator';

const ZOOM = 17;
const ORIGIN = 2 ** 24;

function createStreet(name, points, kind = 'street') {
  const coordinates = points.map(([x, y]) =>
    unprojectPoint([ORIGIN + x, ORIGIN + y], ZOOM)
  );
  return {
    type: 'Feature',
    properties: { kind, name },
    geometry: { type: 'LineString', coordinates },
  };
}

function listLabelNames(streets, zoom = ZOOM) {
  return placeLabels(streets, zoom).map(({ name }) => name);
}

test('a street shorter than its name has no label', () => {
  expect(
    listLabelNames([
      createStreet('Ahornweg', [
        [0, 0],
        [40, 0],
      ]),
    ])
  ).toEqual([]);
});

test('short parts of one street are joined to carry a label', () => {
  const parts = [
    createStreet('Ahornweg', [
      [0, 0],
      [40, 0],
    ]),
    createStreet('Ahornweg', [
      [80, 0],
      [40, 0],
    ]),
  ];

  expect(listLabelNames(parts)).toEqual(['Ahornweg']);
});

test('a label does not bend around a corner', () => {
  const street = createStreet('Ahornweg', [
    [0, 0],
    [40, 0],
    [40, 40],
  ]);

  expect(listLabelNames([street])).toEqual([]);
});

test('a label reads from left to right', () => {
  const [{ baseline }] = placeLabels(
    [
      createStreet('Ahornweg', [
        [100, 0],
        [0, 0],
      ]),
    ],
    ZOOM
  );

  expect(baseline[0][0]).toBeLessThan(baseline.at(-1)[0]);
});

test('of two colliding labels, the larger road keeps its own', () => {
  const streets = [
    createStreet('Ahornweg', [
      [0, -40],
      [0, 40],
    ]),
    createStreet(
      'Ostring',
      [
        [-40, 0],
        [40, 0],
      ],
      'mainRoad'
    ),
  ];

  expect(listLabelNames(streets)).toEqual(['Ostring']);
});

test('a long street repeats its label', () => {
  const street = createStreet('Ahornweg', [
    [0, 0],
    [800, 0],
  ]);

  expect(listLabelNames([street])).toHaveLength(3);
});

test('a side street has no label at an overview level', () => {
  const street = createStreet('Ahornweg', [
    [0, 0],
    [8000, 0],
  ]);

  expect(listLabelNames([street], 13)).toEqual([]);
});
