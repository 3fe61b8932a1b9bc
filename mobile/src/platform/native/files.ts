import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import type { Files, PickedTextFile } from '../files';

function isCancellation(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

async function readPickedFile(
  { uri, size }: DocumentPickerResponse,
  maxBytes: number,
): Promise<PickedTextFile> {
  try {
    const byteCount = size ?? (await FileSystem.stat(uri)).size;
    return byteCount > maxBytes
      ? { outcome: 'tooLarge' }
      : { outcome: 'picked', text: await FileSystem.readFile(uri) };
  } finally {
    // On iOS, uri is a temporary copy. On Android it is the member's own file.
    if (Platform.OS === 'ios') {
      await FileSystem.unlink(uri);
    }
  }
}

export const files: Files = {
  async saveTextFile(fileName, text) {
    const temporaryPath = `${Dirs.CacheDir}/${fileName}`;
    await FileSystem.writeFile(temporaryPath, text);
    try {
      const [savedFile] = await saveDocuments({
        sourceUris: [`file://${encodeURI(temporaryPath)}`],
        fileName,
        mimeType: 'application/json',
        copy: true,
      });
      if (savedFile.error) {
        throw new Error(`saveDocuments failed: ${savedFile.error}`);
      }
      return 'saved';
    } catch (error) {
      if (isCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    } finally {
      await FileSystem.unlink(temporaryPath);
    }
  },

  async pickTextFile(maxBytes) {
    try {
      // No type filter: some Android providers list a JSON file as application/octet-stream.
      const [pickedFile] = await pick({ mode: 'import' });
      return await readPickedFile(pickedFile, maxBytes);
    } catch (error) {
      if (isCancellation(error)) {
        return { outcome: 'cancelled' };
      }
      throw error;
    }
  },
};
