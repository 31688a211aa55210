import type { AppData, Change } from '../domain/appData';
import type { BackupActions } from './backupTypes';

type StartupStatus = 'loading' | 'ready' | 'readFailed' | 'newerVersion';

export type WriteResult = { ok: true } | { ok: false; error: unknown };

export interface AppState extends BackupActions {
  status: StartupStatus;
  /** Valid only when `status` is 'ready'. */
  data: AppData;
  /** What the load repaired, in the user's words; null after a clean load. */
  recoveryNotice: string | null;
  /** Also retries after 'readFailed'. */
  load: () => Promise<void>;
  /** Queues `change`, writes its result, and updates `data` only after the write succeeds. */
  commit: (change: Change) => Promise<WriteResult>;
  /** An erase that fails after it has started sets 'readFailed', and `load` finishes it. */
  eraseAll: () => Promise<WriteResult>;
  dismissRecoveryNotice: () => void;
}
