// `npm run area:tiles -- AREA_DIRECTORY [--max-zoom N]`: replaces the tiles of
// an imported area. The old tiles stay until the new ones are complete.
import { existsSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { parseMaxZoom } from './zoom-option.mjs';
import { renderTiles, type RenderProgress } from './render-tiles';

const USAGE = 'Usage: npm run area:tiles -- AREA_DIRECTORY [--max-zoom N]';

function printProgress(progress: RenderProgress): void {
  const { zoom, tileCount, totalTileCount, byteCount } = progress;
  const megabytes = (byteCount / 1e6).toFixed(1);
  const seconds = Math.round(process.uptime());
  console.log(
    `Zoom ${zoom}: ${tileCount} of ${totalTileCount} tiles, ${megabytes} MB, ${seconds} s`
  );
}

async function main(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'max-zoom': { type: 'string' } },
  });
  const [directoryArgument] = positionals;
  if (!directoryArgument || positionals.length > 1) throw new Error(USAGE);
  const maxZoom = parseMaxZoom(values['max-zoom']);
  const areaDirectory = path.resolve(
    process.env.INIT_CWD ?? '.',
    directoryArgument
  );
  if (!existsSync(path.join(areaDirectory, 'basemap.json'))) {
    throw new Error(
      `${areaDirectory} has no basemap.json. AREA_DIRECTORY must be the output of the area import.`
    );
  }

  const tileDirectory = path.join(areaDirectory, 'tiles');
  const stagingDirectory = `${tileDirectory}.partial`;
  const removeStagingDirectory = () =>
    rmSync(stagingDirectory, { recursive: true, force: true });
  removeStagingDirectory();
  // Unlike `finally`, this also runs when Playwright exits after Ctrl+C.
  process.once('exit', removeStagingDirectory);

  await renderTiles(areaDirectory, stagingDirectory, maxZoom, printProgress);
  rmSync(tileDirectory, { recursive: true, force: true });
  renameSync(stagingDirectory, tileDirectory);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
