// Break points for German street names, which at large sizes exceed a line.

const STREET_TYPE_SUFFIX = /([a-zäöüß]{4})(straße|platz|allee|gasse|weg)/g;
const SOFT_HYPHEN = '\u00ad';

export function hyphenateStreetNames(text: string): string {
  return text.replace(STREET_TYPE_SUFFIX, `$1${SOFT_HYPHEN}$2`);
}
