import { mkdir, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Browser } from 'playwright-core';

import { OUTPUT_DIRECTORY } from './capture';
import type { Screenshot } from './types';

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SCREENSHOTS_PER_SHEET = 8;
const SHEET_STYLE = `
  body { margin: 0; }
  main { display: inline-flex; flex-wrap: wrap; gap: 16px; padding: 16px; background: #C9CEDA; }
  figure { margin: 0; max-height: 1200px; overflow: hidden; }
  figcaption { font: 600 17px/28px sans-serif; }
  img { display: block; zoom: 0.5; max-width: 1590px; }
`;

async function renderFigure({ label, filePath }: Screenshot): Promise<string> {
  const source = `data:image/png;base64,${await readFile(filePath, 'base64')}`;
  return `<figure><figcaption>${label}</figcaption><img src="${source}"></figure>`;
}

async function removeSheets(feature: string): Promise<void> {
  for (const fileName of await readdir(SHEET_DIRECTORY)) {
    if (fileName.replace(/-\d+\.png$/, '') === feature) {
      await rm(path.join(SHEET_DIRECTORY, fileName));
    }
  }
}

/** Replaces the sheets of each captured feature, and returns their paths. */
export async function writeContactSheets(
  browser: Browser,
  screenshots: Screenshot[],
): Promise<string[]> {
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  // Four phone screenshots fit in a row.
  const page = await browser.newPage({ viewport: { width: 1640, height: 900 } });
  const sheetPaths: string[] = [];

  for (const feature of new Set(screenshots.map((screenshot) => screenshot.feature))) {
    await removeSheets(feature);
    const remaining = screenshots.filter((screenshot) => screenshot.feature === feature);
    for (let sheetNumber = 1; remaining.length > 0; sheetNumber += 1) {
      const figures = await Promise.all(
        remaining.splice(0, SCREENSHOTS_PER_SHEET).map(renderFigure),
      );
      const sheetPath = path.join(SHEET_DIRECTORY, `${feature}-${sheetNumber}.png`);
      await page.setContent(`<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`);
      await page.locator('main').screenshot({ path: sheetPath });
      sheetPaths.push(sheetPath);
    }
  }
  return sheetPaths;
}
