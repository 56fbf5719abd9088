// Lays screenshots out side by side, each with its label.

import sharp from 'sharp';

import type { Variant } from './variants.mts';

export interface Screenshot {
  label: string;
  filePath: string;
}

const COLUMN_COUNT = 5;
const SCREENSHOTS_PER_SHEET = 10;
const GAP = 16;
const LABEL_HEIGHT = 30;

function createLabel(label: string, width: number): Buffer {
  const text = label.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT}">
      <text x="50%" y="21" text-anchor="middle" font-family="sans-serif" font-size="16" font-weight="bold">${text}</text>
    </svg>`
  );
}

async function writeContactSheet(
  screenshots: Screenshot[],
  { width, height }: Variant['viewport'],
  filePath: string
): Promise<void> {
  const cellWidth = width + GAP;
  const cellHeight = LABEL_HEIGHT + height + GAP;
  const layers = [];
  for (const [index, screenshot] of screenshots.entries()) {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = Math.floor(index / COLUMN_COUNT) * cellHeight;
    const input = await sharp(screenshot.filePath).resize(width).toBuffer();
    layers.push(
      { input: createLabel(screenshot.label, width), left, top },
      { input, left, top: top + LABEL_HEIGHT }
    );
  }
  await sharp({
    create: {
      width: GAP + Math.min(screenshots.length, COLUMN_COUNT) * cellWidth,
      height: Math.ceil(screenshots.length / COLUMN_COUNT) * cellHeight,
      channels: 3,
      background: '#C9CBD3',
    },
  })
    .composite(layers)
    .toFile(filePath);
}

/** @returns The paths written: `pathPrefix` followed by `-1.png`, `-2.png`… */
export async function writeContactSheets(
  screenshots: Screenshot[],
  viewport: Variant['viewport'],
  pathPrefix: string
): Promise<string[]> {
  const filePaths: string[] = [];
  for (
    let start = 0;
    start < screenshots.length;
    start += SCREENSHOTS_PER_SHEET
  ) {
    const filePath = `${pathPrefix}-${filePaths.length + 1}.png`;
    const sheet = screenshots.slice(start, start + SCREENSHOTS_PER_SHEET);
    await writeContactSheet(sheet, viewport, filePath);
    filePaths.push(filePath);
  }
  return filePaths;
}
