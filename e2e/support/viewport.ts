import type { Locator } from 'playwright-core';

/** Playwright's own waits scroll to their target, which displaces a sheet that is still opening. */
export async function waitUntilInViewport(locator: Locator): Promise<void> {
  const element = await locator.elementHandle();
  await locator
    .page()
    .waitForFunction(
      (target) => target !== null && target.getBoundingClientRect().bottom <= window.innerHeight,
      element,
    );
  await element?.waitForElementState('stable');
}
