// `npm run area:build -- INPUT OUTPUT [--max-zoom N]`: imports an operator's
// input directory and renders its tiles. Both steps write to a staging
// directory, so that a failure leaves an existing OUTPUT as it was.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { parseMaxZoom } from '../packages/mobile/scripts/tiles/zoom-option.mjs';
import { findChromium } from './find-chromium.mjs';

const USAGE = 'Usage: npm run area:build -- INPUT OUTPUT [--max-zoom N]';
const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/server');

function readArguments() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'max-zoom': { type: 'string' } },
  });
  if (positionals.length !== 2) throw new Error(USAGE);
  const [inputDirectory, outputDirectory] = positionals.map(directory =>
    path.resolve(process.env.INIT_CWD ?? '.', directory)
  );
  if (inputDirectory === outputDirectory) {
    throw new Error(
      `INPUT and OUTPUT are both ${inputDirectory}. The build would overwrite area.json and legal.json.`
    );
  }
  if (existsSync(outputDirectory) && !statSync(outputDirectory).isDirectory()) {
    throw new Error(`OUTPUT ${outputDirectory} is not a directory.`);
  }
  const maxZoom = parseMaxZoom(values['max-zoom']);
  return { inputDirectory, outputDirectory, maxZoom };
}

function checkPrerequisites() {
  findChromium();
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error(
      'The server\'s packages are missing. Run "npm ci --prefix packages/server".'
    );
  }
}

/** Runs an npm script, which prints its own progress and errors. */
async function runScript(packageDirectory, script, scriptArguments) {
  const child = spawn(
    'npm',
    ['run', '--silent', script, '--', ...scriptArguments],
    { cwd: packageDirectory, stdio: 'inherit' }
  );
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`${script} failed. OUTPUT is unchanged.`);
}

/** Replaces the entries that the build wrote, and keeps any others. */
async function moveEntries(stagingDirectory, outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  for (const name of await readdir(stagingDirectory)) {
    const targetPath = path.join(outputDirectory, name);
    await rm(targetPath, { recursive: true, force: true });
    await rename(path.join(stagingDirectory, name), targetPath);
  }
}

async function main() {
  const { inputDirectory, outputDirectory, maxZoom } = readArguments();
  checkPrerequisites();
  // Ctrl+C ends the running step; this process stays to clean up after it.
  process.once('SIGINT', () => console.error('Interrupted.'));

  await mkdir(path.dirname(outputDirectory), { recursive: true });
  const stagingDirectory = await mkdtemp(`${outputDirectory}.partial-`);
  try {
    console.log(`Step 1 of 2: importing ${inputDirectory}`);
    await runScript(SERVER_DIRECTORY, 'area:import', [
      inputDirectory,
      stagingDirectory,
    ]);
    console.log('Step 2 of 2: rendering tiles');
    await runScript(ROOT_DIRECTORY, 'area:tiles', [
      stagingDirectory,
      `--max-zoom=${maxZoom}`,
    ]);
    await moveEntries(stagingDirectory, outputDirectory);
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
  console.log(`Done. Set AREA_DIRECTORY=${outputDirectory} to use this area.`);
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
