import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { PDF_MARGIN_PT, SHARED_FILE_RETENTION_MS } from '../../constants/device';
import { createDeviceFiles } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const files = createDeviceFiles();

function writeCacheFile(directoryName, fileName, text) {
  const file = new File(Paths.cache, directoryName, fileName);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFileNames(entry) : entry.name));
}

function getSharedFile(shareIndex = 0) {
  return new File(shareAsync.mock.calls[shareIndex][0]);
}

function mockPickedFile(text) {
  const { uri } = writeCacheFile('DocumentPicker', 'copy.txt', text);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri }] });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Paths.cache.list().forEach((entry) => entry.delete());
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('Print', 'generated.pdf', `PDF of ${html}`).uri,
  }));
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['shareJson', 'backup.json', 'application/json', 'content'],
  ['sharePdf', 'report.pdf', 'application/pdf', 'PDF of content'],
])('%s', (methodName, fileName, mimeType, expectedText) => {
  test('shares a file with the given name and its MIME type', async () => {
    await files[methodName](fileName, 'content');

    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining(`/${fileName}`),
      expect.objectContaining({ mimeType }),
    );
  });

  test('keeps the file readable after the share sheet closes', async () => {
    await files[methodName](fileName, 'content');
    jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS - 1);

    expect(await getSharedFile().text()).toBe(expectedText);
  });

  test('leaves no file after the retention period', async () => {
    await files[methodName](fileName, 'content');
    jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS);

    expect(listFileNames()).toEqual([]);
  });

  test('leaves no file after the retention period when sharing fails', async () => {
    shareAsync.mockRejectedValueOnce(new Error('Sharing failed'));
    await expect(files[methodName](fileName, 'content')).rejects.toThrow('Sharing failed');
    jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS);

    expect(listFileNames()).toEqual([]);
  });

  test('does not overwrite an earlier shared file of the same name', async () => {
    await files[methodName](fileName, 'content');
    await files[methodName](fileName, 'newer content');

    expect(await getSharedFile(0).text()).toBe(expectedText);
  });
});

test('a failed deletion after the retention period does not throw', async () => {
  await files.shareJson('backup.json', 'content');
  const deleteSpy = jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Unable to delete');
  });

  expect(() => jest.advanceTimersByTime(SHARED_FILE_RETENTION_MS)).not.toThrow();
  expect(deleteSpy).toHaveBeenCalledTimes(1);
});

describe('PDF layout', () => {
  test('has page margins on iOS', async () => {
    await files.sharePdf('report.pdf', 'content');

    expect(printToFileAsync.mock.lastCall[0].margins).toEqual({
      top: PDF_MARGIN_PT,
      right: PDF_MARGIN_PT,
      bottom: PDF_MARGIN_PT,
      left: PDF_MARGIN_PT,
    });
  });

  test('ignores the system font size on Android', async () => {
    await files.sharePdf('report.pdf', 'content');

    expect(printToFileAsync.mock.lastCall[0].textZoom).toBe(100);
  });
});

describe('pickTextFile', () => {
  test('reads a file of exactly maxBytes', async () => {
    mockPickedFile('12345');

    expect(await files.pickTextFile(5)).toEqual({ status: 'picked', text: '12345' });
  });

  test('refuses a file over maxBytes', async () => {
    mockPickedFile('123456');

    expect(await files.pickTextFile(5)).toEqual({ status: 'tooLarge' });
  });

  test('reports a cancelled picker', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickTextFile(5)).toEqual({ status: 'cancelled' });
  });

  test.each([
    ['read', '12345'],
    ['too large', '123456'],
  ])('deletes the copy of a file that is %s', async (_, text) => {
    mockPickedFile(text);
    await files.pickTextFile(5);

    expect(listFileNames()).toEqual([]);
  });

  test('deletes the copy of a file that cannot be read', async () => {
    mockPickedFile('12345');
    jest.spyOn(File.prototype, 'text').mockRejectedValueOnce(new Error('Unknown encoding'));

    await expect(files.pickTextFile(5)).rejects.toThrow('Unknown encoding');
    expect(listFileNames()).toEqual([]);
  });

  // The iOS picker already returns a copy, so a second one is not requested.
  test.each([
    ['android', true],
    ['ios', false],
  ])(
    'on %s accepts any file type, with copyToCacheDirectory %s',
    async (platform, copyToCacheDirectory) => {
      jest.replaceProperty(Platform, 'OS', platform);
      mockPickedFile('12345');
      await files.pickTextFile(5);

      expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory });
    },
  );
});

describe('deleteTemporaryFiles', () => {
  test('deletes the files that an earlier process left', async () => {
    await files.shareJson('backup.json', 'content');
    writeCacheFile('Print', 'generated.pdf', 'content');
    writeCacheFile('DocumentPicker', 'copy.json', 'content');
    await createDeviceFiles().deleteTemporaryFiles();

    expect(listFileNames()).toEqual([]);
  });

  test('keeps the other files in the cache', async () => {
    writeCacheFile('Fonts', 'body.ttf', 'content');
    await files.deleteTemporaryFiles();

    expect(listFileNames()).toEqual(['body.ttf']);
  });
});
