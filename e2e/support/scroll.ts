import type { Page } from 'playwright-core';

export async function scrollDown(page: Page): Promise<void> {
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 700);
}
