import type { DocumentPicker, ExternalDocument } from '../../src/services/DocumentPicker';
import { createBlobDocument } from './createBlobDocument';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function downloadBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_URL_LIFETIME_MS);
}

function pickDocument(): Promise<ExternalDocument | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? createBlobDocument(file.name, file) : null);
    });
    input.click();
  });
}

/** Saves with a download and opens with a file input. */
export function createBrowserDocuments(): DocumentPicker {
  return {
    pickDocument,
    async createDocument(fileName, mimeType) {
      let parts: Blob[] = [];
      return {
        async write(bytes) {
          parts.push(new Blob([bytes.slice()]));
        },
        async close() {
          const blob = new Blob(parts, { type: mimeType });
          downloadBlob(fileName, blob);
          return createBlobDocument(fileName, blob);
        },
        discard() {
          parts = [];
        },
      };
    },
    async saveFile(fileName, mimeType, bytes) {
      downloadBlob(fileName, new Blob([bytes.slice()], { type: mimeType }));
      return true;
    },
  };
}
