import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseBackup } from '../../src/domain/backup/parseBackup';
import {
  exportBackup,
  restoreBackup,
} from '../../src/store/backup/backupThunks';
import type { TestDevice } from './testDevice';

/** Never regenerate this file: every later release must still read it. */
export const VERSION_1_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/export-version-1.json'),
  'utf8',
);

/** Returns the version 1 file after `editFile` has changed its parsed JSON. */
export function editBackup(
  editFile: (file: ReturnType<typeof JSON.parse>) => unknown,
): string {
  const file = JSON.parse(VERSION_1_TEXT);
  editFile(file);
  return JSON.stringify(file);
}

export async function exportText(device: TestDevice): Promise<string> {
  await device.dispatch(exportBackup());
  return device.platform.files.savedFiles.at(-1)?.text ?? '';
}

export async function restoreText(
  device: TestDevice,
  text: string,
  onProgress: (progress: number) => void = () => {},
) {
  return device.dispatch(restoreBackup(await parseBackup(text), onProgress));
}
