import type { BackupError, BackupFailure } from '../../db/backup/BackupError';
import { MAX_ENTRY_BYTES, MAX_ENTRY_COUNT, MAX_TOTAL_BYTES } from '../../db/backup/format';
import type { ClothingItem } from '../../domain/records';
import { formatCount } from '../../domain/text';

const BYTES_PER_MEGABYTE = 1024 ** 2;
const MAX_PATH_LENGTH = 80;
const MAX_NAMED_ITEMS = 3;

function formatSize(byteCount: number): string {
  const megabytes = Math.ceil(byteCount / BYTES_PER_MEGABYTE);
  return megabytes < 1024 ? `${megabytes} MB` : `${Math.ceil((megabytes / 1024) * 10) / 10} GB`;
}

export function describeFailure({ failure, path, missingBytes = 0 }: BackupError): string {
  const entry = path ? `“${path.slice(-MAX_PATH_LENGTH)}”` : 'its data';
  const messages: Record<BackupFailure, string> = {
    notZip: "This isn't a ZIP file. Choose one whose name starts with “cedar-backup”.",
    notBackup:
      "This ZIP file isn't a Cedar backup. Choose one whose name starts with “cedar-backup”.",
    truncated: 'The file is cut short. Copy it to this device again.',
    badChecksum: `The file is damaged: ${entry} doesn't match its checksum. Try another copy.`,
    damagedArchive: "The file is damaged and can't be unpacked. Try another copy.",
    unsupportedPacking:
      'The file has a password or an unusual kind of compression. Pack it again as a plain ZIP file.',
    newerFormat: 'This backup is from a newer version of Cedar. Update the app first.',
    missingEntry: `The backup is incomplete: ${entry} is missing. Try another copy.`,
    unexpectedEntry: `The file contains ${entry}, which doesn't belong in a Cedar backup.`,
    invalidData: `The backup is damaged: ${entry} isn't valid. Try another copy.`,
    tooLarge: `The file is too large. A backup holds up to ${MAX_ENTRY_COUNT / 1000} thousand files of ${formatSize(MAX_ENTRY_BYTES)} or less, and ${formatSize(MAX_TOTAL_BYTES)} in all.`,
    notEnoughSpace: `There isn't enough free space. Free ${formatSize(missingBytes)} on this device and try again.`,
    readFailed: "The file couldn't be read. Check that it's on this device and try again.",
    writeFailed: "The files couldn't be saved. Free some space and try again.",
    verificationFailed: "The file didn't read back correctly. Try another location.",
  };
  return messages[failure];
}

/** Returns null when `items` is empty. */
export function describeMissingPhotos(items: ClothingItem[]): string | null {
  if (items.length === 0) {
    return null;
  }
  const names = items.slice(0, MAX_NAMED_ITEMS).map(({ name }) => name);
  const rest = items.length > names.length ? ` and ${items.length - names.length} more` : '';
  return `A photo was already missing for ${formatCount(items.length, 'item')}: ${names.join(', ')}${rest}.`;
}
