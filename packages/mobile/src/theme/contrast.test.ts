// WCAG AA contrast of every pair of colours that the app puts text or a control on.

import { darkColors, lightColors } from './colors';
import { vehicleColors } from './illustrationColors';
import { tones } from './tones';

const SURFACES = ['background', 'secondaryBackground', 'card'];
const TEXT_COLORS = [
  'text',
  'secondaryText',
  'accent',
  'success',
  'warning',
  'error',
];

const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(text => SURFACES.map(surface => [text, surface])),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
    ['secondaryText', background],
  ]),
  ['onButton', 'button'],
  ['secondaryText', 'mapLand'],
];

function getLuminance(color) {
  const [red, green, blue] = color
    .match(/[0-9A-F]{2}/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s reaches 4.5', (text, background) => {
    expect(
      getContrast(colors[text], colors[background])
    ).toBeGreaterThanOrEqual(4.5);
  });

  test.each(SURFACES)('a control outline on %s reaches 3', surface => {
    expect(getContrast(colors.control, colors[surface])).toBeGreaterThanOrEqual(
      3
    );
  });
});

test.each([
  ['plateText', 'plate'],
  ['plate', 'plateBand'],
])('%s on %s reaches 4.5', (text, background) => {
  expect(
    getContrast(vehicleColors[text], vehicleColors[background])
  ).toBeGreaterThanOrEqual(4.5);
});
