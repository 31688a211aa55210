/** Selects the fill and stroke of a layer; see `getGarmentPaints`. */
export type PaintName =
  | 'fabric'
  | 'trim'
  | 'lining'
  | 'shadow'
  | 'seam'
  | 'stitch'
  | 'knit'
  | 'fringe'
  | 'button'
  | 'sole'
  | 'lace'
  | 'leather'
  | 'metal'
  | 'wire';

/** `width` and `height` are the tight bounds of `layers`, which are ordered back to front. */
export interface GarmentShape {
  width: number;
  height: number;
  layers: { paint: PaintName; path: string }[];
}
