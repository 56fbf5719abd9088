// Encodes tiles as small palette PNGs. Their colours come from the theme, so
// that no colour shifts from one tile to the next.
import sharp from 'sharp';
import type { MapColors } from './colors';
import { TILE_PIXELS } from './mercator';

type Rgb = [red: number, green: number, blue: number];

type Blend = [from: keyof MapColors, to: keyof MapColors, shadeCount: number];

/** Colours that meet on the map, and how many shades smooth their edges. */
export const EDGE_BLENDS: Blend[] = [
  ['halo', 'label', 4],
  ['water', 'waterLabel', 2],
  ['land', 'wood', 2],
  ['land', 'water', 2],
  ['land', 'motorway', 2],
  ['park', 'water', 1],
  ['wood', 'water', 1],
  ['wood', 'street', 1],
  ['builtUp', 'building', 1],
];

/** Tiles in the edge fade also need gradients into the land colour. */
export const FADE_BLENDS: Blend[] = [
  ...EDGE_BLENDS,
  ['land', 'wood', 14],
  ['land', 'water', 14],
  ['land', 'motorway', 8],
  ['land', 'street', 3],
];

function splitChannels(color: number): Rgb {
  return [color >> 16, (color >> 8) & 0xff, color & 0xff];
}

function parseColor(hex: string): Rgb {
  return splitChannels(parseInt(hex.slice(1), 16));
}

function listShades(from: Rgb, to: Rgb, shadeCount: number): Rgb[] {
  return Array.from({ length: shadeCount }, (_, index) => {
    const ratio = (index + 1) / (shadeCount + 1);
    const mixChannel = (channel: 0 | 1 | 2) =>
      Math.round(from[channel] + (to[channel] - from[channel]) * ratio);
    return [mixChannel(0), mixChannel(1), mixChannel(2)];
  });
}

function measureDifference(a: Rgb, b: Rgb): number {
  return Math.hypot(a[0] - b[0], a[1] - b[1], a[2] - b[2]);
}

export class ThemePalette {
  private readonly palette: Rgb[];
  private readonly nearestColors = new Map<number, Rgb>();

  constructor(colors: MapColors, blends: Blend[]) {
    this.palette = [
      ...Object.values(colors).map(parseColor),
      ...blends.flatMap(([from, to, shadeCount]) =>
        listShades(parseColor(colors[from]), parseColor(colors[to]), shadeCount)
      ),
    ];
  }

  reduceColors(pixels: Buffer): Buffer {
    const reducedPixels = Buffer.alloc(pixels.length);
    let previousColor = -1;
    let nearestColor: Rgb = [0, 0, 0];
    for (let offset = 0; offset < pixels.length; offset += 3) {
      const color = pixels.readUIntBE(offset, 3);
      // Most pixels repeat their neighbour, which saves the look-up.
      if (color !== previousColor) nearestColor = this.findNearestColor(color);
      previousColor = color;
      reducedPixels[offset] = nearestColor[0];
      reducedPixels[offset + 1] = nearestColor[1];
      reducedPixels[offset + 2] = nearestColor[2];
    }
    return reducedPixels;
  }

  private findNearestColor(packedColor: number): Rgb {
    const cachedColor = this.nearestColors.get(packedColor);
    if (cachedColor) return cachedColor;
    const color = splitChannels(packedColor);
    const nearestColor = this.palette.reduce((nearest, other) =>
      measureDifference(other, color) < measureDifference(nearest, color)
        ? other
        : nearest
    );
    this.nearestColors.set(packedColor, nearestColor);
    return nearestColor;
  }
}

/** `pixels` holds a tile's RGB values, row by row. */
export function encodeTile(pixels: Buffer): Promise<Buffer> {
  // A lower `effort` drops the lowest bit of each channel.
  return sharp(pixels, {
    raw: { width: TILE_PIXELS, height: TILE_PIXELS, channels: 3 },
  })
    .png({ palette: true, dither: 0, effort: 4, compressionLevel: 9 })
    .toBuffer();
}
