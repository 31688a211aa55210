import { convertImageToLab, type LabImage } from './lab';
import { quantiseImage, type QuantisedImage } from './quantiseImage';
import { buildSuperpixelGraph, type SuperpixelGraph } from './superpixelGraph';
import { findSuperpixels, type Superpixels } from './superpixels';
import type { Task } from './task';
import type { RgbaImage } from './types';

/** What segmentation needs to know about an image, whatever the brush strokes are. */
export interface ImageAnalysis extends Superpixels {
  lab: LabImage;
  palette: QuantisedImage;
  graph: SuperpixelGraph;
}

const analysisByImage = new WeakMap<RgbaImage, ImageAnalysis>();

/** The result is cached for each `image` object, because touch-up segments it after every stroke. */
export function* analyseImage(image: RgbaImage): Task<ImageAnalysis> {
  let analysis = analysisByImage.get(image);
  if (!analysis) {
    const lab = yield* convertImageToLab(image);
    const palette = yield* quantiseImage(lab);
    const superpixels = yield* findSuperpixels(lab);
    const graph = yield* buildSuperpixelGraph(lab, superpixels);
    analysis = { lab, palette, graph, ...superpixels };
    analysisByImage.set(image, analysis);
  }
  return analysis;
}
