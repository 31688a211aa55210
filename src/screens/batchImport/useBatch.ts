import { useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';
import {
  createBatchEntry,
  isWaiting,
  MAX_BATCH_SIZE,
  type BatchEntry,
} from '../../domain/batchEntries';
import { removeWhere, updateWhere } from '../../domain/collections';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { classifyPhotoError } from '../../photos/importPhoto';
import { discardDraftFiles } from '../../photos/itemDraft';
import { enqueuePhotoJob } from '../../photos/photoQueue';
import { processPhoto } from '../../photos/processPhoto';
import type { PhotoProblem } from '../shared/itemEntry/PhotoNotice';
import { usePhotoPicker, type OpenPicker } from '../shared/itemEntry/usePhotoPicker';

type EntryPredicate = (entry: BatchEntry) => boolean;

interface BatchState {
  entries: BatchEntry[];
  /** The category of the photos that are added next. */
  categoryId: string;
  problem: PhotoProblem | null;
  /** Every picked file. They are kept until the screen closes, so that a restart can resume. */
  temporaryUris: string[];
}

export interface Batch extends Omit<BatchState, 'temporaryUris'> {
  chooseFromGallery: () => void;
  /** Opens the camera again after each shot, until it is cancelled or the batch is full. */
  takePhotos: () => void;
  setCategoryForAll: (categoryId: string) => void;
  updateEntries: (predicate: EntryPredicate, changes: Partial<BatchEntry>) => void;
  removeEntries: (predicate: EntryPredicate) => void;
  dismissProblem: () => void;
}

/** Holds the entries of a batch import and processes the waiting ones in order. */
export function useBatch(
  categoryId: string,
  recoveredEntries: BatchEntry[] = [],
  pendingUris: string[] = [],
): Batch {
  const services = useServices();
  const createEntries = (uris: string[], entryCategoryId: string): BatchEntry[] =>
    uris.map((sourceUri) =>
      createBatchEntry({ id: services.generateId(), categoryId: entryCategoryId, sourceUri }),
    );
  const [store] = useState(() => {
    const entries = [...recoveredEntries, ...createEntries(pendingUris, categoryId)];
    const temporaryUris = entries.map(({ sourceUri }) => sourceUri);
    return createStore<BatchState>(() => ({ entries, categoryId, problem: null, temporaryUris }));
  });
  const state = useStore(store);
  const pickPhotos = usePhotoPicker((problem) => store.setState({ problem }));

  function updateEntries(predicate: EntryPredicate, changes: Partial<BatchEntry>): void {
    store.setState(({ entries }) => ({
      entries: updateWhere(entries, predicate, (entry) => ({ ...entry, ...changes })),
    }));
  }

  const processEntry = useEffectEvent(async (sourceUri: string, signal: AbortSignal) => {
    const changes = await enqueuePhotoJob(() => processPhoto(services, sourceUri, signal)).then(
      ({ photo, colours }) => ({ status: 'ready' as const, photo, detectedColours: colours }),
      (error: unknown) => ({ status: classifyPhotoError(error) }),
    );
    if (!signal.aborted) {
      updateEntries((entry) => entry.sourceUri === sourceUri, changes);
    }
  });

  const nextUri = state.entries.find(isWaiting)?.sourceUri;
  useEffect(() => {
    const controller = new AbortController();
    if (nextUri !== undefined) {
      void processEntry(nextUri, controller.signal);
    }
    return () => controller.abort();
  }, [nextUri]);

  useEffect(
    () => () => void discardDraftFiles(services, store.getState().temporaryUris),
    [services, store],
  );

  const countFreeSlots = (): number => MAX_BATCH_SIZE - store.getState().entries.length;

  /** Resolves to true when the picker added a photo. */
  async function addPhotos(openPicker: OpenPicker): Promise<boolean> {
    const freeSlotCount = countFreeSlots();
    store.setState({ problem: freeSlotCount > 0 ? null : 'batchFull' });
    if (freeSlotCount <= 0) {
      return false;
    }
    const { entries, categoryId: nextCategoryId } = store.getState();
    const draft = { screen: 'BatchImport' as const, categoryId: nextCategoryId, entries };
    const uris = await pickPhotos(draft, openPicker);
    // The pickers of older Android versions ignore the selection limit.
    store.setState((current) => ({
      entries: [...current.entries, ...createEntries(uris.slice(0, freeSlotCount), nextCategoryId)],
      temporaryUris: [...current.temporaryUris, ...uris],
      problem: uris.length > freeSlotCount ? 'batchFull' : current.problem,
    }));
    return uris.length > 0;
  }

  async function takePhotos(): Promise<void> {
    if (await addPhotos((picker) => picker.takePhoto())) {
      await takePhotos();
    }
  }

  return {
    ...state,
    chooseFromGallery: useExclusiveAction(() =>
      addPhotos((picker) => picker.pickFromGallery(countFreeSlots())),
    ),
    takePhotos: useExclusiveAction(takePhotos),
    setCategoryForAll: (selectedId) => {
      store.setState({ categoryId: selectedId });
      updateEntries(() => true, { categoryId: selectedId });
    },
    updateEntries,
    removeEntries: (predicate) =>
      store.setState(({ entries }) => ({ entries: removeWhere(entries, predicate) })),
    dismissProblem: () => store.setState({ problem: null }),
  };
}
