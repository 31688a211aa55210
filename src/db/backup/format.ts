/** The layout and limits of a backup. docs/backup-format.md describes them. */
import * as v from 'valibot';
import { timestampSchema } from '../../domain/records';

export const FORMAT_NAME = 'cedar-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const CSV_PATH = 'items.csv';

export const MAX_ENTRY_COUNT = 100_000;
export const MAX_ENTRY_BYTES = 64 * 1024 ** 2;
export const MAX_TOTAL_BYTES = 32 * 1024 ** 3;

/** The fields that every format version has. */
export const manifestHeaderSchema = v.object({
  format: v.literal(FORMAT_NAME),
  formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const manifestSchema = v.object({
  ...manifestHeaderSchema.entries,
  createdAt: timestampSchema,
  /** The storage keys that have a file in the data directory. */
  keys: v.array(v.string()),
  /** The referenced photos that could not be read from the device. */
  missingPhotoPaths: v.array(v.string()),
});

export type Manifest = v.InferOutput<typeof manifestSchema>;

export function getDataPath(key: string): string {
  return `data/${key}.json`;
}
