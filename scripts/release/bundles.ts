import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { waitForSuccess, type Environment } from '../lib/processes';
import { startExpo } from '../lib/servers';

const NON_PRODUCTION_SOURCE_PATTERN = /^\/(dev|e2e|scripts|test-utils)\//;

/** React Native ships no Hermes compiler for Linux on Arm. */
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string }>;
}

async function readJson<Content>(filePath: string): Promise<Content> {
  return JSON.parse(await readFile(filePath, 'utf8'));
}

/** Exports the iOS and Android bundles, and asserts that they hold only production code. */
export async function checkBundles(outputDirectory: string, env: Environment): Promise<void> {
  const args = ['export', '--source-maps', '--output-dir', outputDirectory];
  if (!CAN_COMPILE_BYTECODE) args.push('--no-bytecode');
  await waitForSuccess(startExpo(args, { env, stdio: ['ignore', 'ignore', 'inherit'] }));

  const metadata = await readJson<ExportMetadata>(path.join(outputDirectory, 'metadata.json'));
  assert.deepEqual(Object.keys(metadata.fileMetadata).sort(), ['android', 'ios']);

  for (const [platform, { bundle }] of Object.entries(metadata.fileMetadata)) {
    const bundlePath = path.join(outputDirectory, bundle);
    const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
    assert.ok(sources.includes('/App.tsx'), `The ${platform} source map must list /App.tsx.`);
    assert.deepEqual(
      sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source)),
      [],
    );
    const { size } = await stat(bundlePath);
    console.log(`${platform}: ${sources.length} modules, none from dev/, ${size} bytes.`);
  }
}
