import { getImageAsync } from 'expo-clipboard';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  ImageManipulator,
  SaveFormat,
  type ImageManipulatorContext,
  type ImageRef,
} from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import {
  LOSSY_QUALITY,
  type Bitmap,
  type ImageFormat,
  type PhotoServices,
  type PickResult,
} from '../PhotoServices';

/** A `quality` below 1, or `allowsEditing`, makes the picker decode the photo at full size. */
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };

/** iOS returns a shot while the camera is still closing, and cannot present it again until then. */
const CAMERA_CLOSING_MS = 700;
let cameraClosing: Promise<unknown> = Promise.resolve();

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', uris: result.assets.map(({ uri }) => uri) };
}

async function takePhoto(): Promise<PickResult> {
  if (!(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  await cameraClosing;
  try {
    const result = await ImagePicker.launchCameraAsync(PICKER_OPTIONS);
    cameraClosing = new Promise((resolve) => setTimeout(resolve, CAMERA_CLOSING_MS));
    return toPickResult(result);
  } catch (error) {
    // Android 7 to 9 also request the storage permission here, and reject when it is refused.
    if ((error as { code?: string }).code === 'ERR_USER_REJECTED_PERMISSIONS') {
      return { status: 'denied' };
    }
    throw error;
  }
}

async function pickFromGallery(selectionLimit: number): Promise<PickResult> {
  if (!(await ImagePicker.requestMediaLibraryPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  const result = await ImagePicker.launchImageLibraryAsync({
    ...PICKER_OPTIONS,
    allowsMultipleSelection: selectionLimit > 1,
    orderedSelection: selectionLimit > 1,
    selectionLimit,
  });
  return toPickResult(result);
}

async function takePendingUris(): Promise<string[]> {
  const result = await ImagePicker.getPendingResultAsync();
  const assets = result && 'assets' in result ? result.assets : null;
  return assets?.map(({ uri }) => uri) ?? [];
}

async function encodeImage(image: ImageRef, format: ImageFormat): Promise<Uint8Array> {
  const { uri } = await image.saveAsync({ format: SAVE_FORMATS[format], compress: LOSSY_QUALITY });
  const cachedFile = new File(uri);
  try {
    return await cachedFile.bytes();
  } finally {
    cachedFile.delete();
  }
}

function fitImage(source: string | ImageRef, maxSide: number): Promise<Bitmap> {
  return renderBitmap(
    ImageManipulator.manipulate(source, { maxWidth: maxSide, maxHeight: maxSide }),
  );
}

async function renderBitmap(context: ImageManipulatorContext): Promise<Bitmap> {
  const image = await context.renderAsync().finally(() => context.release());
  return {
    width: image.width,
    height: image.height,
    shrink: (maxSide) => fitImage(image, maxSide),
    rotate: (degrees) => renderBitmap(ImageManipulator.manipulate(image).rotate(degrees)),
    crop: ({ x, y, width, height }) =>
      renderBitmap(
        ImageManipulator.manipulate(image).crop({ originX: x, originY: y, width, height }),
      ),
    encode: (format) => encodeImage(image, format),
    release: () => image.release(),
  };
}

export function createDevicePhotoServices(): PhotoServices {
  return {
    photoPicker: { takePhoto, pickFromGallery, takePendingUris },
    images: {
      decode: fitImage,
      clearCache: async () => {
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
      },
    },
    clipboard: {
      readImage: async () => (await getImageAsync({ format: 'png' }))?.data ?? null,
    },
  };
}
