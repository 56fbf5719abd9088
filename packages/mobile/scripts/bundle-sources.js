// Reads from a source map what a Metro bundle consists of.

const path = require('node:path');
const { originalPositionFor, TraceMap } = require('@jridgewell/trace-mapping');

const FORBIDDEN_DIRECTORIES = ['dev', 'test'];
const FORBIDDEN_PACKAGES = ['react-native-web', 'react-dom'];

/** Returns null for a file outside node_modules. */
function getPackageName(source) {
  const match = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(
    source.replaceAll('\\', '/')
  );
  return match?.[1] ?? null;
}

function findForbiddenSources({ sources }, mobileDirectory) {
  return sources.filter(
    source =>
      FORBIDDEN_PACKAGES.includes(getPackageName(source)) ||
      FORBIDDEN_DIRECTORIES.some(directory =>
        source.startsWith(path.join(mobileDirectory, directory, path.sep))
      )
  );
}

/**
 * Returns `[name, byteCount]` pairs, largest first. Each line of the minified
 * bundle is one module.
 */
function sumSizesByPackage(bundle, sourceMap) {
  const traceMap = new TraceMap(sourceMap);
  const sizes = new Map();
  bundle.split('\n').forEach((code, index) => {
    const { source } = originalPositionFor(traceMap, {
      line: index + 1,
      column: Math.floor(code.length / 2),
    });
    const name = source
      ? (getPackageName(source) ?? '(the app)')
      : '(JSON, unmapped)';
    sizes.set(name, (sizes.get(name) ?? 0) + Buffer.byteLength(code));
  });
  return [...sizes].sort((first, second) => second[1] - first[1]);
}

module.exports = { findForbiddenSources, sumSizesByPackage };
