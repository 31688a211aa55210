import { toBlob } from 'html-to-image';
import type { ViewCapture } from '../../src/services/ViewCapture';

export const browserViewCapture: ViewCapture = {
  capturePng: async (viewRef, sidePixels) => {
    // In react-native-web, a view's ref is its DOM element.
    const element = viewRef.current as unknown as HTMLElement;
    const blob = await toBlob(element, {
      canvasWidth: sidePixels,
      canvasHeight: sidePixels,
      pixelRatio: 1,
      skipFonts: true,
    });
    if (blob === null) {
      throw new Error(`Cannot capture the view at sidePixels=${sidePixels}`);
    }
    return new Uint8Array(await blob.arrayBuffer());
  },
};
