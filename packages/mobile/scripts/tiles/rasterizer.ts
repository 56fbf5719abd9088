// Rasterizes SVG frames in headless Chromium and cuts them into tiles.
import { readFileSync } from 'node:fs';
import {
  chromium,
  type Browser,
  type CDPSession,
  type Page,
} from '@playwright/test';
import sharp from 'sharp';
import { findChromium } from '../../../../scripts/find-chromium.mjs';
import { FRAME_TILE_COUNT, type Frame, type Tile } from './coverage';
import { TILE_PIXELS } from './mercator';

const FONT_SUBSETS = ['latin-ext', 'latin'];

export interface TileImage extends Tile {
  /** RGB, row by row. */
  pixels: Buffer;
}

function createFontFace(subset: string): string {
  const fontPath = require.resolve(
    `@fontsource-variable/inter/files/inter-${subset}-wght-normal.woff2`
  );
  return `@font-face {
    font-family: Inter;
    font-weight: 100 900;
    src: url(data:font/woff2;base64,${readFileSync(fontPath, 'base64')});
  }`;
}

const PAGE_HTML = `<!doctype html><style>
  ${FONT_SUBSETS.map(createFontFace).join('')}
  body { margin: 0; font-family: Inter, sans-serif; text-rendering: geometricPrecision; }
  svg { display: block; }
</style>`;

async function sliceFrame(png: Buffer, frame: Frame): Promise<TileImage[]> {
  const { data, info } = await sharp(png)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Promise.all(
    frame.tiles.map(async ({ x, y }) => {
      const image = sharp(data, { raw: info }).extract({
        left: (x - frame.first.x) * TILE_PIXELS,
        top: (y - frame.first.y) * TILE_PIXELS,
        width: TILE_PIXELS,
        height: TILE_PIXELS,
      });
      return { x, y, pixels: await image.raw().toBuffer() };
    })
  );
}

export class Rasterizer {
  private constructor(
    private readonly browser: Browser,
    private readonly page: Page,
    private readonly session: CDPSession
  ) {}

  static async launch(): Promise<Rasterizer> {
    const browser = await chromium.launch({
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-lcd-text'],
    });
    const size = FRAME_TILE_COUNT * TILE_PIXELS;
    const page = await browser.newPage({
      viewport: { width: size, height: size },
    });
    await page.setContent(PAGE_HTML);
    await page.evaluate(() =>
      Promise.all([...document.fonts].map(font => font.load()))
    );
    const session = await page.context().newCDPSession(page);
    return new Rasterizer(browser, page, session);
  }

  async rasterizeFrame(svg: string, frame: Frame): Promise<TileImage[]> {
    await this.page.evaluate(markup => {
      document.body.innerHTML = markup;
    }, svg);
    // Unlike page.screenshot, this can skip most of the PNG compression.
    const { data } = await this.session.send('Page.captureScreenshot', {
      optimizeForSpeed: true,
    });
    return sliceFrame(Buffer.from(data, 'base64'), frame);
  }

  close(): Promise<void> {
    return this.browser.close();
  }
}
