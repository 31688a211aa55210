export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export interface Rectangle extends Point, Size {}

/** Row-major sRGB pixels, four bytes each, with straight (not premultiplied) alpha. */
export interface RgbaImage extends Size {
  data: Uint8Array;
}

/** Row-major labels, one byte each: 1 for the garment and 0 for the background. */
export interface Mask extends Size {
  data: Uint8Array;
}

export interface GarmentMask extends Mask {
  /** True when the mask is probably wrong, so the original photo should stay selected. */
  isDoubtful: boolean;
}

export interface BrushStroke {
  mode: 'keep' | 'remove';
  /** The centre line, as fractions of the photo's width and height. One point paints a disc. */
  points: Point[];
  /** A fraction of the photo's longer side. */
  radius: number;
}

/** A clockwise rotation followed by a crop. */
export interface CropEdit {
  rotation: 0 | 90 | 180 | 270;
  /** Fractions of the rotated photo's width and height. */
  crop: Rectangle;
}
