import {createWriteStream} from 'node:fs';
import {rename, rm} from 'node:fs/promises';
import path from 'node:path';
import {Option} from 'commander';
import {IS_NPM_SCRIPT} from './npm.js';

/** Resolves a path from the directory where the command was typed. */
export function resolveUserPath(filePath) {
  // npm runs a script in its package directory and keeps the original in INIT_CWD.
  return path.resolve(IS_NPM_SCRIPT ? process.env.INIT_CWD : '.', filePath);
}

export function createOutputOption() {
  return new Option(
    '-o, --output <file>',
    'write to this file instead of standard output',
  ).argParser(resolveUserPath);
}

function hasRedirectedNpmBanner() {
  return (
    IS_NPM_SCRIPT &&
    process.env.npm_config_loglevel !== 'silent' &&
    !process.stdout.isTTY
  );
}

/**
 * Calls `writeContent(openOutput)` for `outputPath`, or for standard output
 * when it is undefined. A failure leaves no partial file.
 */
export async function writeOutput(outputPath, writeContent) {
  if (outputPath === undefined) {
    await writeContent(() => process.stdout);
    if (hasRedirectedNpmBanner()) {
      console.error(
        'warning: npm prints its own lines before the CSV; use --output <file> or "npm run --silent"',
      );
    }
    return;
  }
  const temporaryPath = `${outputPath}.${process.pid}.tmp`;
  try {
    await writeContent(() => createWriteStream(temporaryPath));
    await rename(temporaryPath, outputPath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
  console.log(`Wrote ${outputPath}`);
}
