/** `uris` are temporary files, which the caller deletes. They can be HEIC and hold GPS tags. */
export type PickResult =
  { status: 'picked'; uris: string[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto: () => Promise<PickResult>;
  pickFromGallery: (selectionLimit: number) => Promise<PickResult>;
  /** Returns the URIs that a picker produced after Android killed the process. Answers once. */
  takePendingUris: () => Promise<string[]>;
}

/** JPEG drops the alpha channel. A PNG can have any bit depth and channel count. */
export type ImageFormat = 'jpeg' | 'png' | 'webp';

/** The quality of JPEG and WebP output, from 0 to 1. */
export const LOSSY_QUALITY = 0.85;

/** Whole pixels, from the top left corner. */
export interface PixelRectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An upright bitmap in native memory. Each operation returns a new one, released separately. */
export interface Bitmap {
  width: number;
  height: number;
  /** Scales down to fit a square of `maxSide` pixels, and never scales up. */
  shrink: (maxSide: number) => Promise<Bitmap>;
  /** `degrees` is a multiple of 90, clockwise. */
  rotate: (degrees: number) => Promise<Bitmap>;
  crop: (rectangle: PixelRectangle) => Promise<Bitmap>;
  /** Returns the bytes of an image file that holds no EXIF metadata. */
  encode: (format: ImageFormat) => Promise<Uint8Array>;
  release: () => void;
}

export interface ImageProcessor {
  /** Decodes a file or data URI to fit a square of `maxSide` pixels. Rejects on a non-image. */
  decode: (uri: string, maxSide: number) => Promise<Bitmap>;
  /** Clears the memory and disk caches of the image views. */
  clearCache: () => Promise<void>;
}

interface ImageClipboard {
  /** Returns a PNG data URI, or null when there is no image or the user refuses the paste. */
  readImage: () => Promise<string | null>;
}

export interface PhotoServices {
  photoPicker: PhotoPicker;
  images: ImageProcessor;
  clipboard: ImageClipboard;
}
