// Tests the SVG of a frame: labels at seams, escaping and the edge fade.
import { MAP_COLORS } from './colors';
import { drawFrame } from './frame-svg';
import { expandBox, projectPosition } from './mercator';
import { createScene } from './scene';

const ZOOM = 14;
const AREA_BOUNDS = [11.4, 48.4, 11.6, 48.6];
const MAP_BOUNDS = [11.3, 48.3, 11.7, 48.7];
const CENTER = [11.5, 48.5];

/** Draws a frame of 256 points centred `offsetX` points east of `position`. */
function drawFrameAt(position, { offsetX = 0, townName = 'Auenbrück' } = {}) {
  const town = {
    type: 'Feature',
    properties: { kind: 'town', name: townName },
    geometry: { type: 'Point', coordinates: CENTER },
  };
  const scene = createScene(
    { bbox: MAP_BOUNDS, features: [town] },
    AREA_BOUNDS,
    ZOOM
  );
  const [x, y] = projectPosition(position, ZOOM);
  const center = { left: x + offsetX, right: x + offsetX, top: y, bottom: y };
  return drawFrame(scene, MAP_COLORS.light, expandBox(center, 128));
}

test('a frame draws a label that reaches in from the next frame', () => {
  expect(drawFrameAt(CENTER, { offsetX: 150 })).toContain('Auenbrück');
});

test('markup in a name stays text', () => {
  expect(drawFrameAt(CENTER, { townName: '<b>&amp;' })).toContain(
    '&#60;b>&#38;amp;'
  );
});

test('a frame at the end of the map data fades on that side', () => {
  expect(drawFrameAt([11.3, 48.5])).toContain('fade-left');
});

test('a frame at the boundary of the area does not fade', () => {
  expect(drawFrameAt([11.4, 48.5])).not.toContain('fade');
});
