import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AddressBookEntry } from '../../mobile/src/platform/addressBook';

export const VERSION_1_TEXT = readFileSync(
  path.join(
    import.meta.dirname,
    '../../mobile/test/fixtures/export-version-1.json',
  ),
  'utf8',
);

/** Each entry has a distinct, valid mobile number. */
export function createEntries(count: number): AddressBookEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `entry-${index}`,
    name: `Person ${index + 1}`,
    phoneNumbers: [
      {
        label: 'mobile',
        number: `(415) 556-${String(index).padStart(4, '0')}`,
      },
    ],
    birthday: null,
  }));
}

/** Exports from the open Backup screen, and returns the file's content. */
export async function exportFile(page: Page): Promise<string> {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();
  const download = await downloadEvent;
  return readFileSync(await download.path(), 'utf8');
}

/** Picks a file with content `text` on the open Backup screen. */
export async function chooseFile(page: Page, text: string): Promise<void> {
  const chooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  const chooser = await chooserEvent;
  await chooser.setFiles({
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}
