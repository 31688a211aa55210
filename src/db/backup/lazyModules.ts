/** Evaluates the ZIP and CSV libraries on first use, so that they do not delay the launch. */
import type * as StageBackup from './stageBackup';
import type * as WriteBackup from './writeBackup';

export function loadWriteBackup(): typeof WriteBackup.writeBackup {
  return (require('./writeBackup') as typeof WriteBackup).writeBackup;
}

export function loadStageBackup(): typeof StageBackup.stageBackup {
  return (require('./stageBackup') as typeof StageBackup).stageBackup;
}
