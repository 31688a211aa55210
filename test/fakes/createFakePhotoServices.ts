import sharp, { type Sharp } from 'sharp';
import {
  LOSSY_QUALITY,
  type Bitmap,
  type PhotoPicker,
  type PhotoServices,
  type PickResult,
} from '../../src/services/PhotoServices';
import type { FakeFiles } from './FakeFiles';

const PNG_DATA_URI_PREFIX = 'data:image/png;base64,';

/** Each call of the camera or the gallery takes the next queued response, or is cancelled. */
interface FakePhotoPicker extends PhotoPicker {
  /** Queues one response that returns `images` as temporary files. */
  queueImages: (...images: Uint8Array[]) => void;
  /** Queues a response that never arrives. After a relaunch, `images` are the pending result. */
  queueProcessDeath: (...images: Uint8Array[]) => void;
  denyPermission: () => void;
}

export interface FakePhotoServices extends PhotoServices {
  photoPicker: FakePhotoPicker;
  images: PhotoServices['images'] & {
    countUnreleasedBitmaps: () => number;
    countCacheClears: () => number;
  };
  clipboard: PhotoServices['clipboard'] & { copyPng: (bytes: Uint8Array) => void };
}

function createFakePhotoPicker(files: FakeFiles): FakePhotoPicker {
  const responses: (() => Promise<PickResult>)[] = [];
  let pendingUris: string[] = [];
  let isDenied = false;
  const addFiles = (images: Uint8Array[]) => images.map((bytes) => files.addTemporaryFile(bytes));

  async function takeResponse(): Promise<PickResult> {
    return isDenied ? { status: 'denied' } : (responses.shift()?.() ?? { status: 'cancelled' });
  }

  return {
    takePhoto: takeResponse,
    pickFromGallery: takeResponse,
    takePendingUris: async () => pendingUris.splice(0),
    queueImages: (...images) => {
      responses.push(async () => ({ status: 'picked', uris: addFiles(images) }));
    },
    queueProcessDeath: (...images) => {
      responses.push(() => {
        pendingUris = addFiles(images);
        return new Promise(() => {});
      });
    },
    denyPermission: () => {
      isDenied = true;
    },
  };
}

function createFakeImageProcessor(files: FakeFiles): FakePhotoServices['images'] {
  const unreleasedBitmaps = new Set<Bitmap>();
  let cacheClearCount = 0;

  function fitImage(source: Sharp, maxSide: number): Promise<Bitmap> {
    return renderBitmap(
      source.resize(maxSide, maxSide, { fit: 'inside', withoutEnlargement: true }),
    );
  }

  async function renderBitmap(source: Sharp): Promise<Bitmap> {
    const { data, info } = await source.raw().toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    const openPixels = (): Sharp => {
      if (!unreleasedBitmaps.has(bitmap)) {
        throw new Error('The bitmap was used after release()');
      }
      return sharp(data, { raw: { width, height, channels } });
    };
    const bitmap: Bitmap = {
      width,
      height,
      shrink: (maxSide) => fitImage(openPixels(), maxSide),
      rotate: (degrees) => renderBitmap(openPixels().rotate(degrees)),
      crop: ({ x, y, ...size }) => renderBitmap(openPixels().extract({ left: x, top: y, ...size })),
      encode: async (format) => {
        // The phones' PNG encoders filter adaptively, which determines the cost of decoding.
        const options =
          format === 'png' ? { adaptiveFiltering: true } : { quality: LOSSY_QUALITY * 100 };
        return new Uint8Array(await openPixels().toFormat(format, options).toBuffer());
      },
      release: () => unreleasedBitmaps.delete(bitmap),
    };
    unreleasedBitmaps.add(bitmap);
    return bitmap;
  }

  return {
    decode: async (uri, maxSide) => {
      const bytes = uri.startsWith(PNG_DATA_URI_PREFIX)
        ? Buffer.from(uri.slice(PNG_DATA_URI_PREFIX.length), 'base64')
        : Buffer.from(files.readUri(uri));
      return fitImage(sharp(bytes).autoOrient(), maxSide);
    },
    clearCache: async () => {
      cacheClearCount += 1;
    },
    countUnreleasedBitmaps: () => unreleasedBitmaps.size,
    countCacheClears: () => cacheClearCount,
  };
}

/** Processes real pixels with sharp. */
export function createFakePhotoServices(files: FakeFiles): FakePhotoServices {
  let clipboardImage: string | null = null;
  return {
    photoPicker: createFakePhotoPicker(files),
    images: createFakeImageProcessor(files),
    clipboard: {
      readImage: async () => clipboardImage,
      copyPng: (bytes) => {
        clipboardImage = PNG_DATA_URI_PREFIX + Buffer.from(bytes).toString('base64');
      },
    },
  };
}
