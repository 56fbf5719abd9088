// Tests the parsing of `--max-zoom`.
import { MAX_ZOOM, parseMaxZoom } from './zoom-option.mjs';

test('the default is the most detailed level', () => {
  expect(parseMaxZoom(undefined)).toBe(MAX_ZOOM);
});

test.each(['9', '18', '14.5', 'high', ''])('"%s" is refused', text => {
  expect(() => parseMaxZoom(text)).toThrow('must be an integer from 10 to 17');
});
