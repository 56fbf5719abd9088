// Writes the data files of an area directory.
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { AreaFileName } from '../area/area-directory.js';

/**
 * Replaces the data files only after all of them are written, so that a full
 * disk leaves the old ones intact. Other entries, such as tiles, stay.
 */
export async function writeAreaDirectory(
  directory: string,
  contentsByFileName: Record<AreaFileName, unknown>
): Promise<void> {
  await mkdir(directory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(directory, '.import-'));
  try {
    for (const [fileName, content] of Object.entries(contentsByFileName)) {
      await writeFile(
        path.join(stagingDirectory, fileName),
        `${JSON.stringify(content)}\n`
      );
    }
    for (const fileName of Object.keys(contentsByFileName)) {
      await rename(
        path.join(stagingDirectory, fileName),
        path.join(directory, fileName)
      );
    }
  } finally {
    await rm(stagingDirectory, { recursive: true, force: true });
  }
}
