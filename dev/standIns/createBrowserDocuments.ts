import type { DocumentPicker, ExternalDocument } from '../../src/services/DocumentPicker';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;

function describeBlob(blob: Blob): ExternalDocument {
  return {
    localCopySize: 0,
    openReader: async () => ({
      size: blob.size,
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    }),
  };
}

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
      resolve(file ? describeBlob(file) : null);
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
        fileName,
        async write(bytes) {
          parts.push(new Blob([bytes.slice()]));
        },
        async close() {
          const blob = new Blob(parts, { type: mimeType });
          downloadBlob(fileName, blob);
          return describeBlob(blob);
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
