import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

export interface ViewCapture {
  /** Renders a square view to a PNG of `sidePixels` pixels and returns its bytes. */
  capturePng: (viewRef: RefObject<HostInstance | null>, sidePixels: number) => Promise<Uint8Array>;
}
