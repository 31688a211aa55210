import { createStore, type StoreApi } from 'zustand';
import type { ButtonVariant } from '../components/Button';
import type { ToastAction } from '../components/overlays/Toast';

export interface DialogRequest {
  title: string;
  message?: string;
  choices: { label: string; variant: ButtonVariant }[];
}

interface FeedbackState {
  toast: { message: string; action?: ToastAction } | null;
  dialog: (DialogRequest & { resolve: (label: string | null) => void }) | null;
}

/** The toast and the question that are on screen. */
export type FeedbackStore = StoreApi<FeedbackState>;

export function createFeedbackStore(): FeedbackStore {
  return createStore<FeedbackState>(() => ({ toast: null, dialog: null }));
}
