import type { LabColour, LabImage } from './lab';
import { forEachRow, type Task } from './task';

/** An image reduced to its distinct quantised colours, so that colour models run once for each. */
export interface QuantisedImage {
  colours: LabColour[];
  /** The index into `colours` of each pixel. */
  indexByPixel: Uint16Array;
}

const LIGHTNESS_STEP = 4;
const CHROMA_STEP = 3;
/** sRGB colours have `a` and `b` between -128 and 128. */
const CHROMA_OFFSET = 128;
const CHROMA_BIN_COUNT = Math.ceil((2 * CHROMA_OFFSET) / CHROMA_STEP) + 1;
const LIGHTNESS_BIN_COUNT = 100 / LIGHTNESS_STEP + 1;

export function* quantiseImage(image: LabImage): Task<QuantisedImage> {
  const { width, l, a, b } = image;
  const indexByBin = new Int32Array(LIGHTNESS_BIN_COUNT * CHROMA_BIN_COUNT ** 2).fill(-1);
  const indexByPixel = new Uint16Array(l.length);
  const colours: LabColour[] = [];
  yield* forEachRow(image, (y) => {
    for (let pixel = y * width; pixel < (y + 1) * width; pixel++) {
      const lBin = (l[pixel] / LIGHTNESS_STEP + 0.5) | 0;
      const aBin = ((a[pixel] + CHROMA_OFFSET) / CHROMA_STEP + 0.5) | 0;
      const bBin = ((b[pixel] + CHROMA_OFFSET) / CHROMA_STEP + 0.5) | 0;
      const bin = (lBin * CHROMA_BIN_COUNT + aBin) * CHROMA_BIN_COUNT + bBin;
      if (indexByBin[bin] < 0) {
        indexByBin[bin] = colours.length;
        colours.push({
          l: lBin * LIGHTNESS_STEP,
          a: aBin * CHROMA_STEP - CHROMA_OFFSET,
          b: bBin * CHROMA_STEP - CHROMA_OFFSET,
        });
      }
      indexByPixel[pixel] = indexByBin[bin];
    }
  });
  return { colours, indexByPixel };
}
