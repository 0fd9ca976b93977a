// Usage: npm run screenshots -- [feature[/scenario] ...] [--state a,b] [--variant a,b] [--attach]
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../scripts/lib/chromium';
import { runScript } from '../scripts/lib/script';
import { ScriptError } from '../scripts/lib/ScriptError';
import { captureJob, type CaptureResult } from './screenshot-runner/capture';
import { writeContactSheets } from './screenshot-runner/contactSheets';
import { ALL_VARIANTS, loadJobs } from './screenshot-runner/jobs';
import { ALL_STATES, type CaptureJob } from './screenshot-runner/types';
import { prepareEnvironment } from './support/environment';

const WORKER_COUNT = 3;

async function captureJobs(browser: Browser, jobs: CaptureJob[]): Promise<CaptureResult[]> {
  const results: CaptureResult[] = [];
  const sharedQueue = jobs.entries();

  async function runWorker(): Promise<void> {
    for (const [index, job] of sharedQueue) {
      results[index] = await captureJob(browser, job);
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  return results;
}

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: {
      attach: { type: 'boolean', default: false },
      state: { type: 'string' },
      variant: { type: 'string' },
    },
    allowPositionals: true,
  });
  const jobs = await loadJobs({
    names: positionals,
    states: values.state?.split(',') ?? [],
    variants: values.variant?.split(',') ?? [],
  });
  if (jobs.length === 0) {
    throw new ScriptError(
      `No scenario in e2e/screenshots/ matches. States: ${ALL_STATES}. Variants: ${ALL_VARIANTS}.`,
    );
  }

  const browser = await launchChromium();
  await prepareEnvironment({
    attach: values.attach,
    databaseSuffix: 'screenshots',
    defaultPorts: { apiPort: 8020, appPort: 8101 },
  });
  const results = await captureJobs(browser, jobs);
  const screenshots = results.flatMap((result) => result.screenshots);
  const sheetPaths = await writeContactSheets(browser, screenshots);
  await browser.close();

  console.log(`Captured ${screenshots.length} screenshots:\n${sheetPaths.join('\n')}`);
  const errors = results.flatMap((result) => result.errors);
  if (errors.length > 0) throw new ScriptError(errors.join('\n'));
});
