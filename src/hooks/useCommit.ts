import { useCallback } from 'react';
import type { ToastAction } from '../components/overlays/Toast';
import { updateSettings, type Change } from '../domain/appData';
import type { Settings } from '../domain/records';
import type { WriteResult } from '../store/types';
import { useAppEnvironment } from './useServices';
import { useToast } from './useToast';

export const WRITE_FAILURE_MESSAGE = "Couldn't save — free some space and try again";

/** The returned function shows the failure message, or `successMessage`, and returns `result.ok`. */
export function useWriteFeedback(): (
  result: WriteResult,
  successMessage?: string,
  action?: ToastAction,
) => boolean {
  const { services } = useAppEnvironment();
  const showToast = useToast();
  return useCallback(
    (result, successMessage, action) => {
      if (!result.ok) {
        showToast(WRITE_FAILURE_MESSAGE);
      } else if (successMessage) {
        services.playHaptic();
        showToast(successMessage, action);
      }
      return result.ok;
    },
    [services, showToast],
  );
}

/** The returned function writes `change`, reports the result, and resolves to true on success. */
export function useCommit(): (
  change: Change,
  successMessage?: string,
  action?: ToastAction,
) => Promise<boolean> {
  const { store } = useAppEnvironment();
  const reportResult = useWriteFeedback();
  return useCallback(
    async (change, successMessage, action) =>
      reportResult(await store.getState().commit(change), successMessage, action),
    [store, reportResult],
  );
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const commit = useCommit();
  return useCallback((changes) => void commit((data) => updateSettings(data, changes)), [commit]);
}
