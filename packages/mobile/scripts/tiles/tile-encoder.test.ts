// Tests that encoding keeps the theme's colours exact.
import sharp from 'sharp';
import { MAP_COLORS } from './colors';
import { TILE_PIXELS } from './mercator';
import { EDGE_BLENDS, encodeTile, ThemePalette } from './tile-encoder';

const palette = new ThemePalette(MAP_COLORS.light, EDGE_BLENDS);

test('a colour near the land colour becomes the land colour', () => {
  const pixels = palette.reduceColors(Buffer.from('f5f3f1', 'hex'));

  expect(pixels.toString('hex')).toBe('f4f3f0');
});

test.each(Object.keys(MAP_COLORS))(
  'the colours of the %s theme survive encoding',
  async theme => {
    const hexDigits = Object.values(MAP_COLORS[theme])
      .join('')
      .replaceAll('#', '');
    const pixels = Buffer.alloc(TILE_PIXELS ** 2 * 3, hexDigits, 'hex');

    const png = await encodeTile(pixels);

    const decodedPixels = await sharp(png).removeAlpha().raw().toBuffer();
    expect(decodedPixels.equals(pixels)).toBe(true);
  }
);
