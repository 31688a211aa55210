import { toBackupError } from '../db/backup/BackupError';
import { createJob, type Job } from '../db/backup/createJob';
import type { Manifest } from '../db/backup/format';
import { loadStageBackup, loadWriteBackup } from '../db/backup/lazyModules';
import type { StagedBackup } from '../db/backup/stageBackup';
import { createQueue } from '../db/createQueue';
import {
  DRAFT_DIRECTORY,
  getStagingPath,
  ITEM_DRAFT_KEY,
  RESTORE_DIRECTORY,
} from '../db/locations';
import { runCleanup } from '../db/runCleanup';
import { updateSettings, type AppData, type ChangeContext } from '../domain/appData';
import { listPhotoPaths } from '../domain/itemPhoto';
import type { AppServices } from '../services/AppServices';
import type { BackupActions, BackupContents, JobResult } from './backupTypes';
import type { AppState } from './types';

interface Dependencies {
  services: Pick<AppServices, 'storage' | 'files' | 'documents' | 'images'>;
  getState: () => AppState;
  createContext: () => ChangeContext;
  writeSnapshot: () => Promise<void>;
}

function describeContents(manifest: Manifest, data: AppData): BackupContents {
  const missingPaths = new Set(manifest.missingPhotoPaths);
  const itemsMissingPhotos = data.items.filter((item) =>
    listPhotoPaths(item).some((path) => missingPaths.has(path)),
  );
  return { createdAt: manifest.createdAt, data, itemsMissingPhotos };
}

export function createBackupActions(dependencies: Dependencies): BackupActions {
  const { services, getState, createContext, writeSnapshot } = dependencies;
  const { storage, files, documents, images } = services;
  const enqueue = createQueue();

  /** Runs one job at a time, since restores share the restore directory. */
  function runJob<Details>(
    signal: AbortSignal,
    run: () => Promise<JobResult<Details>>,
  ): Promise<JobResult<Details>> {
    return enqueue(run).catch((error: unknown) =>
      signal.aborted
        ? { status: 'cancelled' }
        : { status: 'failed', error: toBackupError(error, 'writeFailed') },
    );
  }

  /** Adds the new photos beside the old ones, then replaces the records in one atomic write. */
  async function commitBackup({ data, stagedPaths }: StagedBackup, job: Job): Promise<void> {
    const movedPaths: string[] = [];
    try {
      for (const path of stagedPaths) {
        await files.moveFile(getStagingPath(path), path);
        movedPaths.push(path);
        job.setFraction(movedPaths.length / stagedPaths.length);
        await job.yieldIfDue();
      }
      const result = await getState().commit(() => data);
      if (!result.ok) {
        throw result.error;
      }
    } catch (error) {
      await runCleanup('delete the restored photos', async () => {
        for (const path of movedPaths) {
          await files.deleteFile(path);
        }
      });
      throw error;
    }
  }

  async function replaceDerivedData(): Promise<void> {
    getState().dismissRecoveryNotice();
    await writeSnapshot();
    await runCleanup('delete the editor draft and the image cache', async () => {
      await storage.multiRemove([ITEM_DRAFT_KEY]);
      await files.deleteDirectory(DRAFT_DIRECTORY);
      await images.clearCache();
    });
  }

  return {
    backUp: (options) =>
      runJob<{ fileName: string }>(options.signal, async () => {
        const context = createContext();
        const fileName = `cedar-backup-${context.today}.zip`;
        const document = await documents.createDocument(fileName, 'application/zip');
        if (!document) {
          return { status: 'notPicked' };
        }
        try {
          const job = createJob(options);
          await job.startStage('writing');
          const writeBackup = loadWriteBackup();
          const { data } = getState();
          const manifest = await writeBackup(document, { data, files, context, job });
          // The backup is complete even if its date cannot be stored.
          await getState().commit((current) =>
            updateSettings(current, { lastBackupAt: manifest.createdAt }),
          );
          const contents = describeContents(manifest, data);
          return { status: 'done', contents, fileName: document.fileName };
        } catch (error) {
          await runCleanup('delete the incomplete backup', async () => document.discard());
          throw error;
        }
      }),

    restore: (options) =>
      runJob<object>(options.signal, async () => {
        const document = await documents.pickDocument();
        if (!document) {
          return { status: 'notPicked' };
        }
        try {
          const job = createJob(options);
          await job.startStage('checking');
          const stageBackup = loadStageBackup();
          const staged = await stageBackup(document, { files, context: createContext(), job });
          const contents = describeContents(staged.manifest, staged.data);
          if (!(await options.confirm(contents))) {
            return { status: 'cancelled' };
          }
          await job.startStage('restoring');
          await commitBackup(staged, job);
          await replaceDerivedData();
          return { status: 'done', contents };
        } finally {
          await runCleanup('delete the staged photos', () =>
            files.deleteDirectory(RESTORE_DIRECTORY),
          );
        }
      }),
  };
}
