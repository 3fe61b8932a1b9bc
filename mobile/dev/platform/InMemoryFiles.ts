import { utf8ToBytes } from '@noble/hashes/utils.js';

import type { Files, PickedTextFile } from '../../src/platform/files';

export class InMemoryFiles implements Files {
  readonly savedFiles: { fileName: string; text: string }[] = [];
  /** The member's answer to the save dialog. */
  saveOutcome: 'saved' | 'cancelled' = 'saved';
  /** The content of the file that the member picks; null cancels the picker. */
  pickedText: string | null = null;

  async saveTextFile(
    fileName: string,
    text: string,
  ): Promise<'saved' | 'cancelled'> {
    if (this.saveOutcome === 'saved') {
      this.savedFiles.push({ fileName, text });
    }
    return this.saveOutcome;
  }

  async pickTextFile(maxBytes: number): Promise<PickedTextFile> {
    if (this.pickedText === null) {
      return { outcome: 'cancelled' };
    }
    return utf8ToBytes(this.pickedText).length > maxBytes
      ? { outcome: 'tooLarge' }
      : { outcome: 'picked', text: this.pickedText };
  }
}
