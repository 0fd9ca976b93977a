// Checks the production variant's bundles and native projects, without Xcode or an Android SDK.
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { runScript } from './lib/script';
import { checkBundles } from './release/bundles';
import { checkNativeProjects } from './release/nativeProjects';

const PRODUCTION_ENV = {
  APP_VARIANT: 'production',
  EXPO_PUBLIC_API_URL: 'https://ringsum.example',
};

runScript(async () => {
  const temporaryDirectory = await mkdtemp(path.join(os.tmpdir(), 'ringsum-release-'));
  try {
    await checkNativeProjects(path.join(temporaryDirectory, 'prebuild'), PRODUCTION_ENV);
    await checkBundles(path.join(temporaryDirectory, 'export'), PRODUCTION_ENV);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
});
