import { useEffect, useState } from 'react';
import {
  computeMask,
  runTask,
  TaskCancelledError,
  type BrushStroke,
  type GarmentMask,
  type RgbaImage,
  type Task,
} from '../../domain/imaging';
import { traceOutlines } from '../../domain/imaging/traceOutlines';
import type { Point } from '../../domain/imaging/types';

export interface MaskPreview {
  /** The strokes that `mask` obeys. */
  strokes: BrushStroke[];
  mask: GarmentMask;
  /** In mask pixels. */
  outlines: Point[][];
}

function* createPreview(image: RgbaImage, strokes: BrushStroke[]): Task<MaskPreview> {
  const mask = yield* computeMask(image, strokes);
  return { strokes, mask, outlines: yield* traceOutlines(mask) };
}

/**
 * Segments `image` again whenever `strokes` changes, and cancels the run before it. `preview` is the
 * latest finished result, so it is out of date while its strokes differ from `strokes`.
 */
export function useMaskPreview(
  image: RgbaImage,
  strokes: BrushStroke[],
): { preview: MaskPreview | null; hasFailed: boolean } {
  const [preview, setPreview] = useState<MaskPreview | null>(null);
  const [failedStrokes, setFailedStrokes] = useState<BrushStroke[] | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    runTask(createPreview(image, strokes), controller.signal).then(setPreview, (error: unknown) => {
      if (!(error instanceof TaskCancelledError)) {
        console.warn(`Segmentation with ${strokes.length} strokes failed`, error);
        setFailedStrokes(strokes);
      }
    });
    return () => controller.abort();
  }, [image, strokes]);

  return { preview, hasFailed: failedStrokes === strokes };
}
