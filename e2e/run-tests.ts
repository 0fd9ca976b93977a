// Usage: npm run test:e2e -- [--attach] [file name filter ...]
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { findChromium } from '../scripts/lib/chromium';
import { startProcess, waitForSuccess } from '../scripts/lib/processes';
import { runScript } from '../scripts/lib/script';
import { ScriptError } from '../scripts/lib/ScriptError';
import { prepareEnvironment } from './support/environment';

runScript(async () => {
  const { values, positionals: filters } = parseArgs({
    options: { attach: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const testPaths = readdirSync(__dirname)
    .filter((name) => name.endsWith('.test.ts'))
    .filter((name) => filters.length === 0 || filters.some((filter) => name.includes(filter)))
    .map((name) => path.join('e2e', name));
  if (testPaths.length === 0) throw new ScriptError(`No test file matches "${filters.join(' ')}".`);

  const env = { CHROMIUM_PATH: findChromium() };
  await prepareEnvironment({
    attach: values.attach,
    databaseSuffix: 'e2e',
    defaultPorts: { apiPort: 8010, appPort: 8091 },
  });

  // The files share one database, so they run one after another.
  const args = ['--import=tsx', '--test', '--test-concurrency=1', '--test-reporter=spec'];
  await waitForSuccess(startProcess(process.execPath, [...args, ...testPaths], { env }));
});
