import type { ExternalDocument } from '../../src/services/DocumentPicker';

export function createBlobDocument(name: string, blob: Blob): ExternalDocument {
  return {
    name,
    size: blob.size,
    localCopySize: 0,
    openReader: async () => ({
      read: async (offset, length) =>
        new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      close: () => undefined,
    }),
  };
}
