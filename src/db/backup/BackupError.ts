export type BackupFailure =
  | 'notZip'
  | 'notBackup'
  | 'truncated'
  | 'badChecksum'
  | 'damagedArchive'
  | 'unsupportedPacking'
  | 'newerFormat'
  | 'missingEntry'
  | 'unexpectedEntry'
  | 'invalidData'
  | 'tooLarge'
  | 'notEnoughSpace'
  | 'readFailed'
  | 'writeFailed'
  | 'verificationFailed';

interface Details {
  /** The entry of the archive that caused the failure. */
  path?: string;
  /** The space that the user must free. */
  missingBytes?: number;
  cause?: unknown;
}

export class BackupError extends Error {
  readonly failure: BackupFailure;
  readonly path?: string;
  readonly missingBytes?: number;

  constructor(failure: BackupFailure, { path, missingBytes, cause }: Details = {}) {
    super(`Backup operation failed with "${failure}"${path ? ` at "${path}"` : ''}`, { cause });
    this.failure = failure;
    this.path = path;
    this.missingBytes = missingBytes;
  }
}

/** Returns `error` itself when it is a `BackupError`, and otherwise wraps it as `failure`. */
export function toBackupError(error: unknown, failure: BackupFailure): BackupError {
  return error instanceof BackupError ? error : new BackupError(failure, { cause: error });
}
