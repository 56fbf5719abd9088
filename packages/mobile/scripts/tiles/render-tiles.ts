// Renders an imported area's tiles in both themes, and their manifest.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { MultiPolygon } from 'geojson';
import { MAP_COLORS } from './colors';
import {
  findAreaBounds,
  findMinZoom,
  getRangeBox,
  groupIntoFrames,
  listTiles,
  type Frame,
} from './coverage';
import { listFadedSides } from './edge-fade';
import { drawFrame } from './frame-svg';
import { Rasterizer } from './rasterizer';
import { createScene, type Basemap, type Scene } from './scene';
import {
  EDGE_BLENDS,
  encodeTile,
  FADE_BLENDS,
  ThemePalette,
} from './tile-encoder';

const THEMES = Object.entries(MAP_COLORS).map(([name, colors]) => ({
  name,
  colors,
  palette: new ThemePalette(colors, EDGE_BLENDS),
  fadePalette: new ThemePalette(colors, FADE_BLENDS),
}));

export interface RenderProgress {
  zoom: number;
  tileCount: number;
  totalTileCount: number;
  byteCount: number;
}

async function readJsonFile<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

async function writeNewFile(filePath: string, content: Buffer | string) {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, content);
}

/** Returns the frame's tiles in every theme. */
async function renderFrame(rasterizer: Rasterizer, scene: Scene, frame: Frame) {
  const files: { fileName: string; png: Buffer }[] = [];
  for (const { name, colors, palette, fadePalette } of THEMES) {
    const svg = drawFrame(scene, colors, getRangeBox(frame));
    const images = await rasterizer.rasterizeFrame(svg, frame);
    const themeFiles = images.map(async ({ pixels, ...tile }) => {
      const tileBox = getRangeBox({ first: tile, last: tile });
      const isFaded = listFadedSides(scene.edgeFade, tileBox).length > 0;
      return {
        fileName: `${name}/${scene.zoom}/${tile.x}/${tile.y}.png`,
        png: await encodeTile(
          (isFaded ? fadePalette : palette).reduceColors(pixels)
        ),
      };
    });
    files.push(...(await Promise.all(themeFiles)));
  }
  return files;
}

export async function renderTiles(
  areaDirectory: string,
  tileDirectory: string,
  maxZoom: number,
  reportProgress: (progress: RenderProgress) => void
): Promise<void> {
  const { polygon } = await readJsonFile<{ polygon: MultiPolygon }>(
    path.join(areaDirectory, 'area.json')
  );
  const basemap = await readJsonFile<Basemap>(
    path.join(areaDirectory, 'basemap.json')
  );
  const bounds = findAreaBounds(polygon);
  const minZoom = Math.min(findMinZoom(polygon), maxZoom);
  const levels = Array.from({ length: maxZoom - minZoom + 1 }, (_, index) => ({
    zoom: minZoom + index,
    tiles: listTiles(polygon, basemap.bbox, minZoom + index),
  }));
  const totalTileCount =
    THEMES.length * levels.flatMap(({ tiles }) => tiles).length;
  let tileCount = 0;
  let byteCount = 0;

  const rasterizer = await Rasterizer.launch();
  try {
    for (const { zoom, tiles } of levels) {
      const scene = createScene(basemap, bounds, zoom);
      for (const frame of groupIntoFrames(tiles)) {
        const files = await renderFrame(rasterizer, scene, frame);
        for (const { fileName, png } of files) {
          await writeNewFile(path.join(tileDirectory, fileName), png);
          byteCount += png.length;
        }
        tileCount += files.length;
        reportProgress({ zoom, tileCount, totalTileCount, byteCount });
      }
    }
  } finally {
    await rasterizer.close();
  }
  await writeNewFile(
    path.join(tileDirectory, 'manifest.json'),
    `${JSON.stringify({ minZoom, maxZoom, bounds })}\n`
  );
}
