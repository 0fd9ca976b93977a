import type { ChildProcess } from 'node:child_process';

import { EXPO_CLI_PATH } from './paths';
import type { Ports } from './ports';
import { startProcess, waitForSuccess, type Environment, type ProcessOptions } from './processes';
import { runManagementCommand, startPython } from './python';

interface DatabaseOptions {
  env?: Environment;
  dropExisting?: boolean;
}

/** Creates the database if it is missing, migrates it and adds the demo content. */
export async function prepareDatabase({ env, dropExisting }: DatabaseOptions = {}): Promise<void> {
  const createArgs = ['-m', 'dev.create_database', ...(dropExisting ? ['--drop-existing'] : [])];
  await waitForSuccess(startPython(createArgs, { env, stdio: 'pipe' }));
  await runManagementCommand(['migrate', '--no-input', '--verbosity', '0'], { env });
  await runManagementCommand(['seed_demo'], { env });
}

/** Serves HTTP and /live from one ASGI process. */
export function startApiServer(port: number, args: string[], env?: Environment): ChildProcess {
  const serverArgs = ['config.asgi:application', '--port', `${port}`, '--log-level', 'warning'];
  return startPython(['-m', 'uvicorn', ...serverArgs, ...args], {
    env: { PUBLIC_URL: process.env.PUBLIC_URL ?? `http://localhost:${port}`, ...env },
  });
}

/** Starts the Expo CLI without its network requests, unless `EXPO_OFFLINE` is set to 0. */
export function startExpo(args: string[], options: ProcessOptions = {}): ChildProcess {
  return startProcess(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...options,
    env: {
      EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
      EXPO_NO_TELEMETRY: '1',
      ...options.env,
    },
  });
}

/** Serves the development entry point, which calls the API on `apiPort`. */
export function startBundler(
  { apiPort, appPort }: Ports,
  args: string[],
  options: ProcessOptions,
): ChildProcess {
  return startExpo(['start', 'dev', '--go', '--port', `${appPort}`, ...args], {
    ...options,
    env: { EXPO_PUBLIC_API_PORT: `${apiPort}`, ...options.env },
  });
}
