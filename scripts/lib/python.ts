import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';

import { PYTHON_PATH, SERVER_DIRECTORY } from './paths';
import { startProcess, waitForSuccess, type ProcessOptions } from './processes';
import { ScriptError } from './ScriptError';

/** Starts the server's Python interpreter in server/ with the development settings. */
export function startPython(args: string[], options: ProcessOptions = {}): ChildProcess {
  if (!existsSync(PYTHON_PATH)) {
    throw new ScriptError(
      'The server\'s packages are missing. Install Poetry 2, then run "poetry -C server install".',
    );
  }
  return startProcess(PYTHON_PATH, args, {
    ...options,
    cwd: SERVER_DIRECTORY,
    env: { DJANGO_SETTINGS_MODULE: 'dev.settings', PYTHONUNBUFFERED: '1', ...options.env },
  });
}

export function runManagementCommand(args: string[], options?: ProcessOptions): Promise<void> {
  return waitForSuccess(startPython(['manage.py', ...args], options));
}
