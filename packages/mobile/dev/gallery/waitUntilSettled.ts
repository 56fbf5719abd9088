// Waits until the page has stopped changing and its map tiles have loaded.

const QUIET_FRAME_COUNT = 10;
/** Ends the wait on a screen with an endless animation. */
const TIMEOUT_FRAME_COUNT = 150;

/** Counts frames, not time, so that a busy machine waits long enough. */
export async function waitUntilSettled(): Promise<void> {
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    quietFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
  });

  for (
    let frameIndex = 0;
    frameIndex < TIMEOUT_FRAME_COUNT && quietFrameCount < QUIET_FRAME_COUNT;
    frameIndex++
  ) {
    await new Promise(requestAnimationFrame);
    const hasLoadedImages = [...document.images].every(image => image.complete);
    quietFrameCount = hasLoadedImages ? quietFrameCount + 1 : 0;
  }
  observer.disconnect();
}
