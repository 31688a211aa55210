import type { KeyValueStorage } from '../services/KeyValueStorage';
import { runCleanup } from './runCleanup';

/** In UTF-16 code units: at most 1.5 MB of UTF-8, and Android cannot read a value over 2 MB. */
const MAX_CHUNK_LENGTH = 512 * 1024;

const MANIFEST_PATTERN = /^chunks:(\d+):(\d+)$/;
const CHUNK_KEY_PATTERN = /^(.+)\.chunk\.(\d+)\.\d+$/;

interface StoredChunk {
  chunkKey: string;
  generation: number;
}

function getChunkKey(key: string, generation: number, index: number): string {
  return `${key}.chunk.${generation}.${index}`;
}

/** Never splits a surrogate pair, because half of one does not survive conversion to UTF-8. */
function splitText(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = (text.codePointAt(limit - 1) ?? 0) > 0xffff ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/**
 * Stores a long value as chunks under new keys, then points the main key at them, so that the
 * replacement of one value stays atomic. A short value is stored as it is.
 */
export function createChunkedStorage(storage: KeyValueStorage): KeyValueStorage {
  async function listChunks(keys: string[]): Promise<StoredChunk[]> {
    return (await storage.getAllKeys()).flatMap((chunkKey) => {
      const [, key, generation] = CHUNK_KEY_PATTERN.exec(chunkKey) ?? [];
      return keys.includes(key) ? [{ chunkKey, generation: Number(generation) }] : [];
    });
  }

  async function removeChunks(chunkKeys: string[]): Promise<void> {
    if (chunkKeys.length > 0) {
      await runCleanup('remove unused chunks', () => storage.multiRemove(chunkKeys));
    }
  }

  async function writeChunks(chunkEntries: [string, string][]): Promise<void> {
    try {
      await storage.multiSet(chunkEntries);
    } catch (error) {
      await removeChunks(chunkEntries.map(([chunkKey]) => chunkKey));
      throw error;
    }
  }

  return {
    async getItem(key) {
      const value = await storage.getItem(key);
      const [manifest, generation, chunkCount] = MANIFEST_PATTERN.exec(value ?? '') ?? [];
      if (manifest === undefined) {
        return value;
      }
      const chunks: string[] = [];
      for (let index = 0; index < Number(chunkCount); index += 1) {
        const chunkKey = getChunkKey(key, Number(generation), index);
        // A line break is invalid in a JSON string and the text is invalid outside one, so a
        // value with a missing chunk never parses, and the rest of it reaches the backup key.
        chunks.push((await storage.getItem(chunkKey)) ?? `\n<missing ${chunkKey}>\n`);
      }
      return chunks.join('');
    },

    async multiSet(entries) {
      const oldChunks = await listChunks(entries.map(([key]) => key));
      const generation = Math.max(0, ...oldChunks.map((chunk) => chunk.generation)) + 1;
      const mainEntries: [string, string][] = [];
      for (const [key, value] of entries) {
        if (value.length > MAX_CHUNK_LENGTH) {
          const chunks = splitText(value);
          await writeChunks(
            chunks.map((chunk, index) => [getChunkKey(key, generation, index), chunk]),
          );
          mainEntries.push([key, `chunks:${generation}:${chunks.length}`]);
        } else {
          mainEntries.push([key, value]);
        }
      }
      await storage.multiSet(mainEntries);
      await removeChunks(oldChunks.map(({ chunkKey }) => chunkKey));
    },

    async multiRemove(keys) {
      const oldChunks = await listChunks(keys);
      await storage.multiRemove(keys);
      await removeChunks(oldChunks.map(({ chunkKey }) => chunkKey));
    },

    getAllKeys: async () =>
      (await storage.getAllKeys()).filter((key) => !CHUNK_KEY_PATTERN.test(key)),
  };
}
