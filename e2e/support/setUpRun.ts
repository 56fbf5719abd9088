// Runs once before the workers start: builds the preview that they all serve.

import { buildPreview } from '../../packages/mobile/dev/preview/vite/previewBuild.mts';

export default async function setUpRun() {
  const { outputDirectory, removeBuild } = await buildPreview();
  process.env.PREVIEW_BUILD_DIRECTORY = outputDirectory;
  return removeBuild;
}
