// Tests that the camera finds a tile wherever it can look.
import {
  findAreaBounds,
  findMinZoom,
  groupIntoFrames,
  listTiles,
} from './coverage';
import { projectBounds, projectPosition, TILE_SIZE } from './mercator';

// About 7 by 7 km, without the north-eastern part.
const L_SHAPE = {
  type: 'MultiPolygon',
  coordinates: [
    [
      [
        [11, 48],
        [11.1, 48],
        [11.1, 48.01],
        [11.02, 48.01],
        [11.02, 48.06],
        [11, 48.06],
        [11, 48],
      ],
    ],
  ],
};
const WIDE_MAP_BOUNDS = [10, 47, 12, 49];

function findTileAt(position, zoom, [offsetX, offsetY] = [0, 0]) {
  const [x, y] = projectPosition(position, zoom);
  return {
    x: Math.floor((x + offsetX) / TILE_SIZE),
    y: Math.floor((y + offsetY) / TILE_SIZE),
  };
}

function fitsSmallestViewport(zoom) {
  const box = projectBounds(findAreaBounds(L_SHAPE), zoom);
  return box.right - box.left <= 320 && box.bottom - box.top <= 220;
}

test('the lowest level is the last one at which the whole area fits', () => {
  const minZoom = findMinZoom(L_SHAPE);

  expect(fitsSmallestViewport(minZoom)).toBe(true);
  expect(fitsSmallestViewport(minZoom + 1)).toBe(false);
});

test.each([11, 13, 15, 16, 17])(
  'a phone screen centred on a corner of the area is covered at level %i',
  zoom => {
    const screenCorners = [
      [-220, -480],
      [220, -480],
      [220, 480],
      [-220, 480],
    ];
    const expectedTiles = L_SHAPE.coordinates
      .flat(2)
      .flatMap(position =>
        screenCorners.map(offset => findTileAt(position, zoom, offset))
      );

    expect(listTiles(L_SHAPE, WIDE_MAP_BOUNDS, zoom)).toEqual(
      expect.arrayContaining(expectedTiles)
    );
  }
);

test('a tile far from the outline but inside the area is listed', () => {
  expect(listTiles(L_SHAPE, WIDE_MAP_BOUNDS, 17)).toContainEqual(
    findTileAt([11.01, 48.03], 17)
  );
});

test('the notch of the area is listed at an overview level', () => {
  expect(listTiles(L_SHAPE, WIDE_MAP_BOUNDS, 15)).toContainEqual(
    findTileAt([11.09, 48.05], 15)
  );
});

test('the notch of the area is left out at a detail level', () => {
  expect(listTiles(L_SHAPE, WIDE_MAP_BOUNDS, 16)).not.toContainEqual(
    findTileAt([11.09, 48.05], 16)
  );
});

test('no tile lies beyond the extent of the map data', () => {
  const tiles = listTiles(L_SHAPE, findAreaBounds(L_SHAPE), 14);

  expect(Math.min(...tiles.map(({ x }) => x))).toBe(findTileAt([11, 48], 14).x);
});

test('every tile belongs to exactly one frame', () => {
  const tiles = listTiles(L_SHAPE, WIDE_MAP_BOUNDS, 16);

  const frameTiles = groupIntoFrames(tiles).flatMap(frame => frame.tiles);

  expect(frameTiles).toHaveLength(tiles.length);
  expect(new Set(frameTiles).size).toBe(tiles.length);
});
