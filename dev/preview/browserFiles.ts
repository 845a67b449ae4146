import type { FileService } from '../../src/services/types';

function downloadFile(fileName: string, content: string, type: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type }));
  link.download = fileName;
  link.click();
}

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

/** Downloads stand in for the share sheet. A report downloads as the HTML that a phone prints. */
export function createBrowserFiles(): FileService {
  return {
    shareJson: async (fileName, json) => downloadFile(fileName, json, 'application/json'),
    sharePdf: async (fileName, html) => downloadFile(`${fileName}.html`, html, 'text/html'),
    async pickTextFile(maxBytes) {
      const file = await chooseFile();
      if (!file) return { status: 'cancelled' };
      return file.size > maxBytes
        ? { status: 'tooLarge' }
        : { status: 'picked', text: await file.text() };
    },
    deleteTemporaryFiles: async () => {},
  };
}
