// Tests the failures of `npm run area:build`, which runs the tile rendering.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const SCRIPT_PATH = path.join(__dirname, '../../../../scripts/build-area.mjs');

let directory;

beforeEach(() => {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'build-area-'));
  fs.mkdirSync(path.join(directory, 'output'));
  fs.writeFileSync(path.join(directory, 'output/area.json'), 'previous build');
});

afterEach(() => fs.rmSync(directory, { recursive: true }));

function buildArea(...scriptArguments) {
  return spawnSync(process.execPath, [SCRIPT_PATH, ...scriptArguments], {
    env: { ...process.env, INIT_CWD: directory },
    encoding: 'utf8',
  });
}

test('a failed build leaves only the previous output', () => {
  const { status } = buildArea('missing-input', 'output');

  expect(status).toBe(1);
  expect(fs.readdirSync(directory)).toEqual(['output']);
  expect(
    fs.readFileSync(path.join(directory, 'output/area.json'), 'utf8')
  ).toBe('previous build');
});

test('the input directory is refused as the output', () => {
  expect(buildArea('output', './output/').stderr).toContain('would overwrite');
});

test('a missing argument prints the usage', () => {
  expect(buildArea('output').stderr).toContain('Usage: npm run area:build');
});
