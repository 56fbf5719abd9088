// `npm run check:native`: the checks of the phone builds that need no SDK.

import { execFileSync } from 'node:child_process';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { findForbiddenSources, sumSizesByPackage } from './bundle-sources.js';

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'build/check-native');
const PLATFORMS = ['ios', 'android'];
const TARGET_BUNDLE_BYTES = 5_500_000;
const REPORTED_PACKAGE_COUNT = 10;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function resolvePackageFile(packageName, filePath) {
  const manifestPath = createRequire(import.meta.url).resolve(
    `${packageName}/package.json`
  );
  return path.join(path.dirname(manifestPath), filePath);
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function formatSize(byteCount) {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

/** Returns the standard output; a failure's error contains all output. */
function runCommand(file, commandArguments) {
  try {
    return execFileSync(file, commandArguments, {
      cwd: MOBILE_DIRECTORY,
      env: { API_URL: 'https://api.example.org', ...process.env },
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout ?? ''}`, {
      cause: error,
    });
  }
}

function runReactNativeScript(scriptPath, scriptArguments) {
  return runCommand(process.execPath, [
    resolvePackageFile('react-native', scriptPath),
    ...scriptArguments,
  ]);
}

function checkBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  runReactNativeScript('cli.js', [
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourceMap = readJson(sourceMapPath);
  const forbiddenSources = findForbiddenSources(sourceMap, MOBILE_DIRECTORY);
  if (forbiddenSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle contains development code:\n${forbiddenSources.join('\n')}`
    );
  }

  // The flags of the native builds, which keep debug data in a source map.
  runCommand(
    resolvePackageFile(
      'hermes-compiler',
      `hermesc/${HERMESC_PATHS[process.platform]}`
    ),
    ['-emit-binary', '-O', '-w', '-output-source-map'].concat([
      `-out=${bytecodePath}`,
      bundlePath,
    ])
  );

  const bundleBytes = statSync(bundlePath).size;
  const comparison = bundleBytes <= TARGET_BUNDLE_BYTES ? 'within' : 'OVER';
  console.log(
    `${platform}: ${formatSize(bundleBytes)} of JavaScript (${comparison} the target of ${formatSize(TARGET_BUNDLE_BYTES)}), ${formatSize(statSync(bytecodePath).size)} of Hermes bytecode`
  );
  const sizes = sumSizesByPackage(readFileSync(bundlePath, 'utf8'), sourceMap);
  for (const [name, byteCount] of sizes.slice(0, REPORTED_PACKAGE_COUNT)) {
    console.log(`  ${formatSize(byteCount)}  ${name}`);
  }
}

/** Returns the direct dependencies that have a podspec, and thus native code. */
function listNativeDependencies() {
  const { dependencies } = readJson(
    path.join(MOBILE_DIRECTORY, 'package.json')
  );
  return Object.keys(dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(path.join(MOBILE_DIRECTORY, '../../node_modules', name)).some(
        fileName => fileName.endsWith('.podspec')
      )
  );
}

function checkAutolinking() {
  const { project, dependencies } = JSON.parse(
    runReactNativeScript('cli.js', ['config'])
  );
  const names = listNativeDependencies();
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`Autolinking finds no ${platform} project.`);
    }
    const unlinkedNames = names.filter(
      name => !dependencies[name]?.platforms[platform]
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `Autolinking misses ${unlinkedNames.join(', ')} on ${platform}.`
      );
    }
  }
  console.log(`Autolinking: ${names.length} libraries on both platforms`);
}

function checkCodegen() {
  const codegenDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  runReactNativeScript('scripts/generate-codegen-artifacts.js', [
    `--path=${MOBILE_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${codegenDirectory}`,
    '--forceOutputPath',
  ]);
  const fileCount = readdirSync(codegenDirectory, {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile()).length;
  console.log(`Codegen: ${fileCount} files`);
}

try {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  PLATFORMS.forEach(checkBundle);
  checkAutolinking();
  checkCodegen();
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
