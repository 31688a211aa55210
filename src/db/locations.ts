/** Storage keys and directories, apart from the keys of the collections and settings. */

/** Exists while a write of several keys, or an erase, is unfinished. */
export const JOURNAL_KEY = 'journal';
/** The value of `JOURNAL_KEY` during an erase. */
export const ERASE_MARKER = 'erase';
/** An unsaved Item Editor form, which is not wardrobe data. */
export const ITEM_DRAFT_KEY = 'itemDraft';

export const PHOTO_DIRECTORY = 'photos';
export const DRAFT_DIRECTORY = 'drafts';
export const SNAPSHOT_DIRECTORY = 'snapshots';
export const RESTORE_DIRECTORY = 'restore';

const BACKUP_KEY_PATTERN = /\.bak(\.\d+)?$/;
const PHOTO_PATH_PATTERN = new RegExp(`^${PHOTO_DIRECTORY}/\\w[\\w.-]{0,199}$`);

export function isBackupKey(key: string): boolean {
  return BACKUP_KEY_PATTERN.test(key);
}

/** Returns the first of "<key>.bak", "<key>.bak.2" and so on that is not in `storedKeys`. */
export function findUnusedBackupKey(key: string, storedKeys: readonly string[]): string {
  let backupKey = `${key}.bak`;
  for (let suffix = 2; storedKeys.includes(backupKey); suffix += 1) {
    backupKey = `${key}.bak.${suffix}`;
  }
  return backupKey;
}

/** Returns true when `path` names a file directly inside `PHOTO_DIRECTORY`. */
export function isPhotoPath(path: string): boolean {
  return PHOTO_PATH_PATTERN.test(path);
}

/** Returns where a restore keeps a photo until the user has confirmed. */
export function getStagingPath(photoPath: string): string {
  return `${RESTORE_DIRECTORY}/${photoPath}`;
}
