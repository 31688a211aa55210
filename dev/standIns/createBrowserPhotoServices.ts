import {
  LOSSY_QUALITY,
  type Bitmap,
  type PhotoServices,
  type PickResult,
} from '../../src/services/PhotoServices';

function openFileInput(selectionLimit: number): Promise<PickResult> {
  // A browser opens the chooser only shortly after a gesture, and otherwise sends no event.
  if (!navigator.userActivation.isActive) {
    return Promise.resolve({ status: 'cancelled' });
  }
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = 'image/*';
  input.multiple = selectionLimit > 1;
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve({ status: 'cancelled' }));
    input.addEventListener('change', () => {
      const uris = [...(input.files ?? [])].map((file) => URL.createObjectURL(file));
      resolve({ status: 'picked', uris });
    });
    input.click();
  });
}

function drawBitmap(
  width: number,
  height: number,
  draw: (context: CanvasRenderingContext2D) => void,
): Bitmap {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`Cannot create a 2D context of ${width}x${height} pixels`);
  }
  context.imageSmoothingQuality = 'high';
  draw(context);
  return {
    width,
    height,
    shrink: async (maxSide) => fitImage(canvas, maxSide),
    rotate: async (degrees) => rotateImage(canvas, degrees),
    crop: async (rectangle) =>
      drawBitmap(rectangle.width, rectangle.height, (target) =>
        target.drawImage(canvas, -rectangle.x, -rectangle.y),
      ),
    encode: async (format) => {
      // Chromium's `toBlob` waits for an idle period, which can take its full timeout of 1 s.
      const response = await fetch(canvas.toDataURL(`image/${format}`, LOSSY_QUALITY));
      return response.bytes();
    },
    release: () => {
      canvas.width = 0;
    },
  };
}

function fitImage(source: HTMLCanvasElement | HTMLImageElement, maxSide: number): Bitmap {
  const scale = Math.min(1, maxSide / Math.max(source.width, source.height));
  const width = Math.max(1, Math.round(source.width * scale));
  const height = Math.max(1, Math.round(source.height * scale));
  return drawBitmap(width, height, (context) => context.drawImage(source, 0, 0, width, height));
}

function rotateImage(source: HTMLCanvasElement, degrees: number): Bitmap {
  const [width, height] =
    degrees % 180 === 0 ? [source.width, source.height] : [source.height, source.width];
  return drawBitmap(width, height, (context) => {
    context.translate(width / 2, height / 2);
    context.rotate((degrees * Math.PI) / 180);
    context.drawImage(source, -source.width / 2, -source.height / 2);
  });
}

async function decodeImage(uri: string, maxSide: number): Promise<Bitmap> {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return fitImage(image, maxSide);
}

async function readClipboardImage(): Promise<string | null> {
  const items = await navigator.clipboard.read();
  const blob = await items.find(({ types }) => types.includes('image/png'))?.getType('image/png');
  if (!blob) {
    return null;
  }
  const reader = new FileReader();
  return new Promise((resolve, reject) => {
    reader.addEventListener('load', () => resolve(reader.result as string));
    reader.addEventListener('error', () => reject(reader.error));
    reader.readAsDataURL(blob);
  });
}

/** A file input stands in for both the camera and the gallery, and a canvas for the manipulator. */
export function createBrowserPhotoServices(options: {
  isPermissionDenied: boolean;
}): PhotoServices {
  const pickFiles = async (selectionLimit: number): Promise<PickResult> =>
    options.isPermissionDenied ? { status: 'denied' } : openFileInput(selectionLimit);
  return {
    photoPicker: {
      takePhoto: () => pickFiles(1),
      pickFromGallery: pickFiles,
      takePendingUris: async () => [],
    },
    // The browser owns its image cache, and a page cannot clear it.
    images: { decode: decodeImage, clearCache: () => Promise.resolve() },
    clipboard: { readImage: readClipboardImage },
  };
}
