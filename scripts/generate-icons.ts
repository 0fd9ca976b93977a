import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from './lib/chromium';
import { ROOT_DIRECTORY } from './lib/paths';
import { runScript } from './lib/script';

const IMAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/images');
const TILE_STYLE = 'background: #1559E0';
const ROUNDED_TILE_STYLE = `${TILE_STYLE}; border-radius: 26%`;

const ICONS = [
  { fileName: 'icon.png', size: 1024, style: TILE_STYLE },
  { fileName: 'splash.png', size: 512, style: ROUNDED_TILE_STYLE },
  { fileName: 'mark.png', size: 256, style: ROUNDED_TILE_STYLE },
  // Android launchers show only the inner 72 of an adaptive icon's 108 dp.
  { fileName: 'adaptive-icon.png', size: 1024, style: 'scale: 0.667' },
  // Android requires a white silhouette in the status bar.
  {
    fileName: 'notification-icon.png',
    size: 96,
    style: 'scale: 1.3; filter: brightness(0) invert(1)',
  },
];

runScript(async () => {
  const markSvg = await readFile(path.join(IMAGE_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const { fileName, size, style } of ICONS) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`<style>svg { position: fixed; inset: 0; ${style} }</style>${markSvg}`);
    await page.screenshot({ path: path.join(IMAGE_DIRECTORY, fileName), omitBackground: true });
  }
  await browser.close();
});
