// Builds the preview and the gallery, for screenshots and end-to-end tests.

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';

export const VITE_CONFIG_FILE = path.join(
  import.meta.dirname,
  '../vite.config.mts'
);

/** Each build has its own directory, so that several can run at once. */
export async function buildPreview() {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'ortolo-preview-'));
  const removeBuild = () => rm(outputDirectory, { recursive: true });
  try {
    await build({
      configFile: VITE_CONFIG_FILE,
      logLevel: 'warn',
      build: { outDir: outputDirectory, emptyOutDir: true },
    });
  } catch (error) {
    await removeBuild();
    throw error;
  }
  return { outputDirectory, removeBuild };
}
