import type { ItemPhoto } from './records';

export const NO_PHOTO: ItemPhoto = {
  photoUri: null,
  thumbnailUri: null,
  photoAspectRatio: 1,
  uncroppedUri: null,
  cutout: null,
};

export interface DisplayedPhoto {
  uri: string;
  thumbnailUri: string;
  aspectRatio: number;
}

/** Returns the cut-out when it is selected, otherwise the original, otherwise null. */
export function getDisplayedPhoto(photo: ItemPhoto): DisplayedPhoto | null {
  if (photo.cutout?.isSelected) {
    return photo.cutout;
  }
  if (photo.photoUri === null) {
    return null;
  }
  return {
    uri: photo.photoUri,
    thumbnailUri: photo.thumbnailUri ?? photo.photoUri,
    aspectRatio: photo.photoAspectRatio,
  };
}

/** Returns the path of every file that `photo` references. */
export function listPhotoPaths(photo: ItemPhoto): string[] {
  const { photoUri, thumbnailUri, uncroppedUri, cutout } = photo;
  return [photoUri, thumbnailUri, uncroppedUri, cutout?.uri, cutout?.thumbnailUri].filter(
    (path) => typeof path === 'string',
  );
}
