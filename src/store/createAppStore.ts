import { createStore, type StoreApi } from 'zustand/vanilla';
import { createDatabase, type DatabaseServices } from '../db/createDatabase';
import { createQueue } from '../db/createQueue';
import { RESTORE_DIRECTORY } from '../db/locations';
import { NewerVersionError } from '../db/migrations';
import { deleteReplacedPhotos, sweepPhotos } from '../db/photoFiles';
import { runCleanup } from '../db/runCleanup';
import { createInitialData, type AppData, type ChangeContext } from '../domain/appData';
import { buildIndexes } from '../domain/buildIndexes';
import { toLocalDate } from '../domain/dates';
import type { AppServices } from '../services/AppServices';
import { createBackupActions } from './createBackupActions';
import type { AppState, WriteResult } from './types';

export type AppStore = StoreApi<AppState>;

export type StoreServices = DatabaseServices &
  Pick<AppServices, 'documents' | 'clock' | 'generateId'>;

export function createAppStore(services: StoreServices): AppStore {
  const { files, clock, generateId } = services;
  const database = createDatabase(services);
  const enqueue = createQueue();

  function createContext(): ChangeContext {
    const now = clock.getNow();
    return { now: now.toISOString(), today: toLocalDate(now), generateId };
  }

  return createStore<AppState>((set, get) => {
    async function loadState(): Promise<WriteResult> {
      try {
        const { data, recoveryNotice, canSweepPhotos } = await database.load(createContext());
        buildIndexes(data);
        set({ status: 'ready', data, recoveryNotice });
        await runCleanup('delete unused files', async () => {
          if (canSweepPhotos) {
            await sweepPhotos(files, data.items);
          }
          await files.deleteDirectory(RESTORE_DIRECTORY);
        });
        return { ok: true };
      } catch (error) {
        console.warn('Failed to load the wardrobe', error);
        set({ status: error instanceof NewerVersionError ? 'newerVersion' : 'readFailed' });
        return { ok: false, error };
      }
    }

    function enqueueWrite(write: () => Promise<WriteResult>): Promise<WriteResult> {
      return enqueue(async () => {
        const { status } = get();
        if (status !== 'ready') {
          return { ok: false, error: new Error(`Cannot write while status is "${status}"`) };
        }
        return write().catch((error: unknown) => ({ ok: false, error }));
      });
    }

    async function saveData(data: AppData): Promise<void> {
      const previous = get().data;
      await database.save(previous, data);
      set({ data });
      if (data.items !== previous.items) {
        await runCleanup('delete replaced photos', () =>
          deleteReplacedPhotos(files, previous.items, data.items),
        );
      }
    }

    return {
      status: 'loading',
      data: createInitialData(createContext()),
      recoveryNotice: null,

      load: () =>
        enqueue(async () => {
          if (get().status !== 'ready') {
            await loadState();
          }
        }),

      commit: (change) =>
        enqueueWrite(async () => {
          await saveData(change(get().data, createContext()));
          return { ok: true };
        }),

      eraseAll: () =>
        enqueueWrite(async () => {
          await database.markForErase();
          return loadState();
        }),

      dismissRecoveryNotice: () => set({ recoveryNotice: null }),

      ...createBackupActions({
        services,
        getState: get,
        createContext,
        writeSnapshot: database.writeSnapshot,
      }),
    };
  });
}
