import { File } from 'expo-file-system';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import type { ViewCapture } from '../ViewCapture';

export function createDeviceViewCapture(): ViewCapture {
  return {
    async capturePng(viewRef, sidePixels) {
      const location = await captureRef(viewRef, {
        format: 'png',
        width: sidePixels,
        height: sidePixels,
        sizeUnit: 'px',
      });
      try {
        // iOS returns a bare path, and Android a file URI.
        return await new File(location.replace(/^\//, 'file:///')).bytes();
      } finally {
        releaseCapture(location);
      }
    },
  };
}
