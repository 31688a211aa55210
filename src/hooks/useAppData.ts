import { useStore } from 'zustand';
import type { AppData } from '../domain/appData';
import type { AppState } from '../store/types';
import { useAppEnvironment } from './useServices';

/** `selector` must return a primitive or a stable reference, such as a memoised index. */
export function useAppState<Selected>(selector: (state: AppState) => Selected): Selected {
  return useStore(useAppEnvironment().store, selector);
}

/** `selector` must return a primitive or a stable reference, such as a memoised index. */
export function useAppData<Selected>(selector: (data: AppData) => Selected): Selected {
  return useAppState((state) => selector(state.data));
}
