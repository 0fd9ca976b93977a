import { stopAllProcesses } from './processes';
import { ScriptError } from './ScriptError';

const SIGNAL_EXIT_CODES = { SIGHUP: 129, SIGINT: 130, SIGTERM: 143 };

/** Runs `main`, and stops all child processes when it settles or a signal arrives. */
export function runScript(main: () => Promise<void>): void {
  let isExiting = false;

  async function exitScript(exitCode: number, error?: unknown): Promise<void> {
    if (isExiting) return;
    isExiting = true;
    if (error) console.error(error instanceof ScriptError ? error.message : error);
    await stopAllProcesses();
    process.exit(exitCode);
  }

  for (const [signal, exitCode] of Object.entries(SIGNAL_EXIT_CODES)) {
    process.on(signal, () => exitScript(exitCode));
  }
  main().then(
    () => exitScript(0),
    (error: unknown) => exitScript(1, error),
  );
}
