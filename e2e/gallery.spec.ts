// Renders every gallery state from the real screens.

import { GalleryPage } from '../packages/mobile/dev/gallery/capture/GalleryPage.mts';
import { LIGHT_VARIANT } from '../packages/mobile/dev/gallery/capture/variants.mts';
import { expect, test } from './support';

/** The states are split, so that both workers take a share. */
const SHARD_COUNT = 4;

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex++) {
  test(`gallery states render without errors or warnings (${shardIndex + 1} of ${SHARD_COUNT})`, async ({
    page,
    previewUrl,
  }) => {
    test.slow();
    const gallery = new GalleryPage(page);
    const states = await gallery.openVariant(previewUrl, LIGHT_VARIANT);

    const problems = [];
    for (const [index, state] of states.entries()) {
      if (index % SHARD_COUNT === shardIndex) {
        problems.push(...(await gallery.showState(state)));
      }
    }

    expect(states.length).toBeGreaterThan(0);
    expect(problems).toEqual([]);
  });
}
