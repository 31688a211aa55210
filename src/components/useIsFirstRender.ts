import { useDeferredValue } from 'react';

/** True until the first render is on screen. Omit costly content while it is true. */
export function useIsFirstRender(): boolean {
  return useDeferredValue(false, true);
}
