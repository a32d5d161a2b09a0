import {chromium} from 'playwright-core';
import which from 'which';
import {SetupError} from '../../scripts/setupError.mjs';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const {CHROMIUM_PATH} = process.env;
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : EXECUTABLE_NAMES;
  const executablePath = candidates
    .map(name => which.sync(name, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new SetupError(
      `Chromium was not found as ${candidates.join(', ')}.\nPut it on PATH, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({executablePath: findChromium()});
}
