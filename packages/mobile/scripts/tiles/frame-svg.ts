// Draws a rectangle of a scene as an SVG image. Coordinates are relative to
// that rectangle, because SVG renderers compute in single precision.
import type { MapColors } from './colors';
import { listFadedSides, type EdgeFade } from './edge-fade';
import { LINE_HEIGHT, MAX_LABEL_WIDTH, type Label } from './labels';
import {
  expandBox,
  intersectsBox,
  PIXEL_RATIO,
  type Box,
  type Point,
} from './mercator';
import type { Scene } from './scene';
import { getLabelStyle, listLayers } from './style';

/** More than half of the widest line, in points. */
const STROKE_MARGIN = 16;
const HALO_WIDTH = 2.6;

function escapeText(text: string): string {
  return text.replace(/[<&]/g, character => `&#${character.charCodeAt(0)};`);
}

function formatPath(line: Point[], frame: Box): string {
  const pairs = line.map(
    ([x, y]) => `${(x - frame.left).toFixed(2)},${(y - frame.top).toFixed(2)}`
  );
  return `M${pairs.join(' ')}`;
}

function drawShapes(scene: Scene, colors: MapColors, frame: Box): string[] {
  const visibleBox = expandBox(frame, STROKE_MARGIN);
  const shapes = scene.shapes.filter(({ box }) =>
    intersectsBox(box, visibleBox)
  );
  return listLayers(colors, scene.zoom).map(({ kind, attributes }) => {
    // One path per layer leaves no hairline between adjacent polygons.
    const pathData = shapes
      .filter(shape => shape.kind === kind)
      .flatMap(({ lines }) => lines.map(line => formatPath(line, frame)))
      .join('');
    return `<path ${attributes} d="${pathData}"/>`;
  });
}

function layOutText(label: Label, frame: Box): string {
  const { textLines, anchor, baseline, fontSize } = label;
  if (baseline) {
    return `<textPath href="#${getBaselineId(label)}" startOffset="50%">${escapeText(label.name)}</textPath>`;
  }
  return textLines
    .map((text, index) => {
      const row = index - (textLines.length - 1) / 2;
      const y = anchor[1] - frame.top + row * fontSize * LINE_HEIGHT;
      return `<tspan x="${anchor[0] - frame.left}" y="${y}">${escapeText(text)}</tspan>`;
    })
    .join('');
}

function getBaselineId({ anchor }: Label): string {
  return `baseline-${anchor.join('-')}`;
}

function drawLabel(label: Label, colors: MapColors, frame: Box): string {
  const { color, halo, fontWeight } = getLabelStyle(colors, label.kind);
  const text = layOutText(label, frame);
  const baseline = label.baseline
    ? `<path id="${getBaselineId(label)}" fill="none" d="${formatPath(label.baseline, frame)}"/>`
    : '';
  return `<g font-size="${label.fontSize}" font-weight="${fontWeight}" text-anchor="middle" dominant-baseline="central">
    ${baseline}
    <text fill="${halo}" stroke="${halo}" stroke-width="${HALO_WIDTH}" stroke-linejoin="round">${text}</text>
    <text fill="${color}">${text}</text>
  </g>`;
}

function drawLabels(scene: Scene, colors: MapColors, frame: Box): string[] {
  const anchorBox = expandBox(frame, MAX_LABEL_WIDTH);
  return scene.labels
    .filter(({ anchor: [x, y] }) =>
      intersectsBox({ left: x, top: y, right: x, bottom: y }, anchorBox)
    )
    .map(label => drawLabel(label, colors, frame));
}

function drawEdgeFade(fade: EdgeFade, color: string, frame: Box): string[] {
  return listFadedSides(fade, frame).map(side => {
    const isHorizontal = side === 'left' || side === 'right';
    const [axis, crossAxis, origin] = isHorizontal
      ? ['x', 'y', frame.left]
      : ['y', 'x', frame.top];
    // A gradient of no length would cover the whole frame.
    const direction = side === 'left' || side === 'top' ? -1 : 1;
    const start = fade.inner[side] - origin;
    const end = fade.outer[side] - origin + direction;
    return `<linearGradient id="fade-${side}" gradientUnits="userSpaceOnUse" ${axis}1="${start}" ${axis}2="${end}" ${crossAxis}1="0" ${crossAxis}2="0">
      <stop stop-color="${color}" stop-opacity="0"/>
      <stop stop-color="${color}" offset="1"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#fade-${side})"/>`;
  });
}

export function drawFrame(scene: Scene, colors: MapColors, frame: Box): string {
  const width = frame.right - frame.left;
  const height = frame.bottom - frame.top;
  return [
    `<svg viewBox="0 0 ${width} ${height}" width="${width * PIXEL_RATIO}" height="${height * PIXEL_RATIO}">`,
    `<rect width="100%" height="100%" fill="${colors.land}"/>`,
    ...drawShapes(scene, colors, frame),
    ...drawLabels(scene, colors, frame),
    ...drawEdgeFade(scene.edgeFade, colors.land, frame),
    '</svg>',
  ].join('\n');
}
