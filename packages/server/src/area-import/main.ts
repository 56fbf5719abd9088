// Command line entry point of the area import.
import { existsSync, realpathSync } from 'node:fs';
import { importArea } from './import-area.js';
import { InputError } from './input/input-error.js';
import { readAreaInput } from './input/read-area-input.js';
import { resolveArgumentPath } from './resolve-argument-path.js';
import { formatSummary } from './summary.js';

const USAGE =
  'Usage: npm run area:import --prefix packages/server -- INPUT_DIRECTORY OUTPUT_DIRECTORY';

function reportProgress(step: string): void {
  console.log(`[${process.uptime().toFixed(1).padStart(5)} s] ${step}`);
}

async function runImport(
  inputDirectory: string,
  outputDirectory: string
): Promise<void> {
  reportProgress(`Reading ${inputDirectory}`);
  const input = await readAreaInput(inputDirectory);
  if (
    existsSync(outputDirectory) &&
    realpathSync(outputDirectory) === realpathSync(inputDirectory)
  ) {
    throw new InputError(
      outputDirectory,
      'the output directory must differ from the input directory, whose area.json it would overwrite.'
    );
  }
  const summary = await importArea(input, outputDirectory, reportProgress);
  const peakMemoryMb = Math.round(process.resourceUsage().maxRSS / 1024);
  reportProgress(`Done, peak memory ${peakMemoryMb} MB`);
  console.log(`\n${formatSummary(summary)}`);
}

const [inputDirectory, outputDirectory, ...extraArguments] = process.argv
  .slice(2)
  .map(resolveArgumentPath);
if (!inputDirectory || !outputDirectory || extraArguments.length > 0) {
  console.error(USAGE);
  process.exit(2);
}
try {
  await runImport(inputDirectory, outputDirectory);
} catch (error) {
  // File system errors name their path and cause, too.
  const isOperatorFault =
    error instanceof InputError ||
    (error instanceof Error && 'syscall' in error);
  if (!isOperatorFault) throw error;
  console.error(`Import failed. ${error.message}`);
  process.exitCode = 1;
}
