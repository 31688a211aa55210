import type { ReactNode } from 'react';
import { useIsFirstRender } from './useIsFirstRender';

/** Renders `children`, which start below the fold, after the rest of the screen is visible. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useIsFirstRender() ? null : children;
}
