import type { Page } from 'playwright-core';

import { getServerUrl } from './environment';

/** Uploads `lines` as a file of the import `kind`, and resolves on its preview. */
export async function previewUpload(page: Page, kind: string, lines: string[]): Promise<void> {
  await page.goto(getServerUrl('/admin/imports/upload/add/'));
  await page.locator('[name=kind]').selectOption(kind);
  await page.locator('[name=file]').setInputFiles({
    name: kind === 'feed' ? 'nachrichten.xml' : 'liste.csv',
    mimeType: 'text/plain',
    buffer: Buffer.from(lines.join('\r\n')),
  });
  await page.locator('[name=sender_name]').fill(kind === 'feed' ? 'Stadtanzeiger' : 'Kulturamt');
  await page.getByRole('button', { name: /Vorschau anzeigen|Show preview/ }).click();
  await page.waitForURL(/\/upload\/\d+\/$/);
}
