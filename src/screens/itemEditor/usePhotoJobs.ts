import { useEffect, useRef, useState } from 'react';
import type { StoreApi } from 'zustand';
import type { GarmentMask } from '../../domain/imaging';
import type { ItemForm } from '../../domain/itemForm';
import { NO_PHOTO } from '../../domain/itemPhoto';
import { useServices } from '../../hooks/useServices';
import { analysePhoto, createCutout } from '../../photos/cutout';
import { classifyPhotoError, type DraftPhoto } from '../../photos/importPhoto';
import { discardDraftFiles } from '../../photos/itemDraft';
import { enqueuePhotoJob } from '../../photos/photoQueue';
import type { PhotoProblem } from '../shared/itemEntry/PhotoNotice';

export type PhotoJobStage = 'importing' | 'analysing' | 'cutting';

interface Job {
  stage: PhotoJobStage;
  controller: AbortController;
  /** Resolves to false when the job fails. */
  result: Promise<boolean>;
}

export interface PhotoJobs {
  stage: PhotoJobStage | null;
  problem: PhotoProblem | null;
  setProblem: (problem: PhotoProblem | null) => void;
  reportError: (error: unknown) => void;
  /** Replaces the form's photo, then detects its colours and cuts it out. */
  replacePhoto: (createPhoto: () => Promise<DraftPhoto>) => void;
  removePhoto: () => void;
  /** Cuts out the photo at `path`, from `mask` if given, and selects the result even if doubtful. */
  requestCutout: (path: string, mask?: GarmentMask) => void;
  cancel: () => void;
  /**
   * Waits for a photo that is being imported and, when no name is typed, for its suggested name.
   * Never waits for a cut-out. Resolves to false when that work fails.
   */
  waitUntilSavable: () => Promise<boolean>;
}

/** Runs the editor's photo work, one stage at a time. Starting a stage cancels the previous one. */
export function usePhotoJobs(store: StoreApi<ItemForm>): PhotoJobs {
  const services = useServices();
  const [stage, setStage] = useState<PhotoJobStage | null>(null);
  const [problem, setProblem] = useState<PhotoProblem | null>(null);
  const jobRef = useRef<Job | null>(null);

  useEffect(
    () => () => {
      jobRef.current?.controller.abort();
      void discardDraftFiles(services, []);
    },
    [services],
  );

  function reportError(error: unknown): void {
    setProblem(classifyPhotoError(error));
  }

  function cancel(): void {
    jobRef.current?.controller.abort();
    jobRef.current = null;
    setStage(null);
  }

  function startJob<Output>(
    jobStage: PhotoJobStage,
    run: (signal: AbortSignal) => Promise<Output>,
    onOutput: (output: Output) => void,
  ): void {
    cancel();
    setStage(jobStage);
    setProblem(null);
    const controller = new AbortController();
    const finishJob = (report: () => void): void => {
      if (!controller.signal.aborted) {
        cancel();
        report();
      }
    };
    const result = enqueuePhotoJob(() => run(controller.signal)).then(
      (output) => {
        finishJob(() => onOutput(output));
        return true;
      },
      (error: unknown) => {
        finishJob(() => reportError(error));
        return false;
      },
    );
    jobRef.current = { stage: jobStage, controller, result };
  }

  function startCutout(path: string, mask: GarmentMask, isRequested: boolean): void {
    startJob(
      'cutting',
      (signal) => createCutout(services, path, mask, signal),
      (cutout) => {
        if (cutout === null) {
          setProblem('emptyCutout');
          return;
        }
        const isSelected = cutout.isSelected || isRequested;
        store.setState(({ photo }) => ({ photo: { ...photo, cutout: { ...cutout, isSelected } } }));
        setProblem(isSelected ? null : 'doubtfulCutout');
      },
    );
  }

  function startAnalysis(path: string, isRequested: boolean): void {
    startJob(
      'analysing',
      (signal) => analysePhoto(services, path, signal),
      ({ mask, colours }) => {
        store.setState({ detectedColours: colours });
        if (mask) {
          startCutout(path, mask, isRequested);
        }
      },
    );
  }

  async function waitUntilSavable(): Promise<boolean> {
    const job = jobRef.current;
    const needsName = job?.stage === 'analysing' && store.getState().name === null;
    if (job?.stage === 'importing' || needsName) {
      return (await job.result) && waitUntilSavable();
    }
    return true;
  }

  return {
    stage,
    problem,
    setProblem,
    reportError,
    cancel,
    waitUntilSavable,
    replacePhoto: (createPhoto) =>
      startJob('importing', createPhoto, (photo) => {
        store.setState({ photo });
        startAnalysis(photo.photoUri, false);
      }),
    removePhoto: () => {
      cancel();
      setProblem(null);
      store.setState({ photo: NO_PHOTO, detectedColours: [] });
    },
    requestCutout: (path, mask) =>
      mask ? startCutout(path, mask, true) : startAnalysis(path, true),
  };
}
