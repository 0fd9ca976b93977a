import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { ROOT_DIRECTORY } from './paths';
import { ScriptError } from './ScriptError';

export type Environment = Record<string, string>;

export interface ProcessOptions extends Pick<SpawnOptions, 'cwd' | 'stdio'> {
  /** Extends the current environment. */
  env?: Environment;
}

const STOP_TIMEOUT_MS = 5_000;

const runningProcesses = new Set<ChildProcess>();

/** Starts a child that shares the terminal. */
export function startProcess(
  command: string,
  args: string[],
  options: ProcessOptions = {},
): ChildProcess {
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    env: { ...process.env, ...options.env },
  });
  child.on('spawn', () => runningProcesses.add(child));
  child.on('exit', () => runningProcesses.delete(child));
  return child;
}

/** Rejects unless `child` exits with code 0. A piped stderr becomes the error's message. */
export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const [[exitCode, signal], stderr] = await Promise.all([
    once(child, 'exit'),
    child.stderr ? text(child.stderr) : '',
  ]);
  if (exitCode !== 0) {
    const commandLine = [path.basename(child.spawnfile), ...child.spawnargs.slice(1)].join(' ');
    throw new ScriptError(
      stderr.trim() || `"${commandLine}" exited with ${signal ?? `code ${exitCode}`}.`,
    );
  }
}

async function stopProcess(child: ChildProcess): Promise<void> {
  const killTimer = setTimeout(() => child.kill('SIGKILL'), STOP_TIMEOUT_MS);
  child.kill('SIGTERM');
  await once(child, 'exit');
  clearTimeout(killTimer);
}

export async function stopAllProcesses(): Promise<void> {
  await Promise.all([...runningProcesses].map(stopProcess));
}
