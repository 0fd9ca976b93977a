import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { ScriptError } from './ScriptError';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or else the first Chromium or Chrome that is installed. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const searchPaths = PATH.split(path.delimiter).flatMap((directory: string) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const candidates = CHROMIUM_PATH ? [CHROMIUM_PATH] : [...searchPaths, ...MACOS_PATHS];
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new ScriptError('Chromium was not found. Install it, or set CHROMIUM_PATH to its path.');
  }
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--font-render-hinting=none'],
    // runScript handles the signals. Playwright still closes the browser when the process exits.
    handleSIGINT: false,
  });
}
