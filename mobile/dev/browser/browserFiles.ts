import type { Files } from '../../src/platform/files';

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';

  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export const browserFiles: Files = {
  async saveTextFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text]));
    link.click();
    URL.revokeObjectURL(link.href);
    return 'saved';
  },

  async pickTextFile(maxBytes) {
    const file = await chooseFile();
    if (!file) {
      return { outcome: 'cancelled' };
    }
    if (file.size > maxBytes) {
      return { outcome: 'tooLarge' };
    }
    return { outcome: 'picked', text: await file.text() };
  },
};
