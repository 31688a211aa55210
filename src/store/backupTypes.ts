import type { BackupError } from '../db/backup/BackupError';
import type { JobOptions } from '../db/backup/createJob';
import type { AppData } from '../domain/appData';
import type { ClothingItem } from '../domain/records';

export interface BackupContents {
  createdAt: string;
  data: AppData;
  /** The items with a photo file that was missing when the backup was made. */
  itemsMissingPhotos: ClothingItem[];
}

/** 'notPicked' is a picker that closed without a choice, which can also mean that it failed. */
export type JobResult<Details = object> =
  | ({ status: 'done'; contents: BackupContents } & Details)
  | { status: 'notPicked' }
  | { status: 'cancelled' }
  | { status: 'failed'; error: BackupError };

export interface RestoreOptions extends JobOptions {
  /** Called once the whole file is valid. Nothing is replaced unless it resolves to true. */
  confirm: (contents: BackupContents) => Promise<boolean>;
}

export interface BackupActions {
  /** Asks for a location. Unless the result is 'done', no file is left there. */
  backUp: (options: JobOptions) => Promise<JobResult<{ fileName: string }>>;
  /** Asks for a file. Unless the result is 'done', the wardrobe is unchanged. */
  restore: (options: RestoreOptions) => Promise<JobResult>;
}
