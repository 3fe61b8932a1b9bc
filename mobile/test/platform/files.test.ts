import { pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { files } from '../../src/platform/native/files';

const mockTextByPath = new Map<string, string>();

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/app cache' },
  FileSystem: {
    writeFile: async (path: string, text: string) =>
      mockTextByPath.set(path, text),
    readFile: async (path: string) => mockTextByPath.get(path),
    stat: async (path: string) => ({ size: mockTextByPath.get(path)?.length }),
    unlink: async (path: string) => mockTextByPath.delete(path),
  },
}));

const CANCELLATION = { code: 'OPERATION_CANCELED' };

function setPickedFile(text: string, size: number | null = text.length) {
  mockTextByPath.set('picked-uri', text);
  (pick as jest.Mock).mockResolvedValue([{ uri: 'picked-uri', size }]);
}

afterEach(() => {
  mockTextByPath.clear();
  jest.restoreAllMocks();
});

test('hands the text to the save dialog as a file URL', async () => {
  let savedText;
  (saveDocuments as jest.Mock).mockImplementation(async ({ sourceUris }) => {
    savedText = mockTextByPath.get(decodeURI(new URL(sourceUris[0]).pathname));
    return [{ error: null }];
  });

  expect(await files.saveTextFile('export.json', '{}')).toBe('saved');
  expect(savedText).toBe('{}');
});

test('a cancelled save leaves no temporary file', async () => {
  jest.mocked(saveDocuments).mockRejectedValue(CANCELLATION);

  expect(await files.saveTextFile('export.json', '{}')).toBe('cancelled');
  expect(mockTextByPath.size).toBe(0);
});

test('rejects when the destination cannot be written', async () => {
  (saveDocuments as jest.Mock).mockResolvedValue([{ error: 'ENOSPC' }]);

  await expect(files.saveTextFile('export.json', '{}')).rejects.toThrow(
    'ENOSPC',
  );
});

test('reads a file of exactly maxBytes', async () => {
  setPickedFile('{}');

  expect(await files.pickTextFile(2)).toEqual({
    outcome: 'picked',
    text: '{}',
  });
});

test.each([3, null])(
  'refuses a file over maxBytes whose reported size is %p',
  async size => {
    setPickedFile('[1]', size);

    expect(await files.pickTextFile(2)).toEqual({ outcome: 'tooLarge' });
  },
);

test('reports a cancelled pick', async () => {
  jest.mocked(pick).mockRejectedValue(CANCELLATION);

  expect(await files.pickTextFile(2)).toEqual({ outcome: 'cancelled' });
});

test.each([
  ["deletes iOS's temporary copy", 'ios', false],
  ["keeps the member's own file on Android", 'android', true],
] as const)('%s', async (_description, os, shouldExist) => {
  jest.replaceProperty(Platform, 'OS', os);
  setPickedFile('{}');

  await files.pickTextFile(2);

  expect(mockTextByPath.has('picked-uri')).toBe(shouldExist);
});
