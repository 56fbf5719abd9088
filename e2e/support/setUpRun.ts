// Runs once before the workers start: builds the preview that they all serve.

import { buildPreview } from '../../packages/mobile/dev/preview/vite/previewBuild.mts';
import { findServerProblem } from '../../scripts/server-prerequisites.mjs';
import { AREA_DIRECTORY } from './startServers';

export default async function setUpRun() {
  const problem = await findServerProblem(AREA_DIRECTORY);
  if (problem) {
    throw new Error(problem);
  }
  const { outputDirectory, removeBuild } = await buildPreview();
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return removeBuild;
}
