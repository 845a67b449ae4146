import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import { PDF_MARGIN_PT, SHARED_FILE_RETENTION_MS } from '../../constants/device';
import type { FileService, PickedFile } from '../types';

const SHARE_DIRECTORY_NAME = 'Share';

/** Cache subdirectories. expo-print and expo-document-picker name their own. */
const TEMPORARY_DIRECTORY_NAMES = [SHARE_DIRECTORY_NAME, 'Print', 'DocumentPicker'];

function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}

/** Each share has its own directory, so it never overwrites a file that another app is reading. */
function createShareDirectory(): Directory {
  const directory = new Directory(Paths.cache, SHARE_DIRECTORY_NAME, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

function deleteSharedFile(file: File): void {
  try {
    file.parentDirectory.delete();
  } catch {
    // An error thrown in a timer crashes the app. The directory is either gone already, or is left
    // for `deleteTemporaryFiles` at the next launch.
  }
}

async function shareFile(file: File, options: SharingOptions): Promise<void> {
  try {
    await shareAsync(file.uri, options);
  } finally {
    // `shareAsync` resolves when the sheet closes, which can be before the receiving app reads.
    setTimeout(() => deleteSharedFile(file), SHARED_FILE_RETENTION_MS);
  }
}

async function shareJson(fileName: string, json: string): Promise<void> {
  const file = new File(createShareDirectory(), fileName);
  file.create();
  file.write(json);
  await shareFile(file, { mimeType: 'application/json', UTI: 'public.json' });
}

async function sharePdf(fileName: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    // iOS only. It ignores the `@page` margins that Android uses.
    margins: {
      top: PDF_MARGIN_PT,
      right: PDF_MARGIN_PT,
      bottom: PDF_MARGIN_PT,
      left: PDF_MARGIN_PT,
    },
    // Android only. By default its WebView scales text by the system font size.
    textZoom: 100,
  });
  const file = new File(createShareDirectory(), fileName);
  await new File(uri).move(file);
  await shareFile(file, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function pickTextFile(maxBytes: number): Promise<PickedFile> {
  // The picked URI must be a copy, because it is deleted below. The iOS picker always returns a
  // copy in the app's temporary directory; copying that to the cache would leave it behind.
  const result = await getDocumentAsync({
    type: '*/*',
    copyToCacheDirectory: Platform.OS !== 'ios',
  });
  const asset = result.assets?.[0];
  if (!asset) {
    return { status: 'cancelled' };
  }

  const copy = new File(asset.uri);
  try {
    if (copy.size > maxBytes) {
      return { status: 'tooLarge' };
    }
    return { status: 'picked', text: await copy.text() };
  } finally {
    deleteIfExists(copy);
  }
}

async function deleteTemporaryFiles(): Promise<void> {
  for (const directoryName of TEMPORARY_DIRECTORY_NAMES) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}

export function createDeviceFiles(): FileService {
  return { shareJson, sharePdf, pickTextFile, deleteTemporaryFiles };
}
