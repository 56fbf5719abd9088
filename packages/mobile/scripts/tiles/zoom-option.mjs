// The `--max-zoom` option of `area:build` and `area:tiles`.

/** The most detailed level that the map style defines. */
export const MAX_ZOOM = 17;
const LOWEST_MAX_ZOOM = 10;

/**
 * @param {string} [text] The option's value; default `MAX_ZOOM`.
 * @returns {number}
 */
export function parseMaxZoom(text = String(MAX_ZOOM)) {
  const zoom = Number(text);
  if (!Number.isInteger(zoom) || zoom < LOWEST_MAX_ZOOM || zoom > MAX_ZOOM) {
    throw new Error(
      `--max-zoom must be an integer from ${LOWEST_MAX_ZOOM} to ${MAX_ZOOM}, received "${text}".`
    );
  }
  return zoom;
}
