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

/** Returns `photo` with each path that is a key of `replacements` replaced by its value. */
export function replacePhotoPaths<Photo extends ItemPhoto>(
  photo: Photo,
  replacements: ReadonlyMap<string, string>,
): Photo {
  const replacePath = (path: string): string => replacements.get(path) ?? path;
  const { photoUri, thumbnailUri, uncroppedUri, cutout } = photo;
  return {
    ...photo,
    photoUri: photoUri && replacePath(photoUri),
    thumbnailUri: thumbnailUri && replacePath(thumbnailUri),
    uncroppedUri: uncroppedUri && replacePath(uncroppedUri),
    cutout: cutout && {
      ...cutout,
      uri: replacePath(cutout.uri),
      thumbnailUri: replacePath(cutout.thumbnailUri),
    },
  };
}

/** A photo is stored as WebP only when it has transparent pixels. */
export function isTransparentPhoto(path: string): boolean {
  return path.endsWith('.webp');
}

/** True for an icon, a cut-out or a transparent photo; false for a photo with its background. */
export function isSilhouette(photo: ItemPhoto): boolean {
  const displayed = getDisplayedPhoto(photo);
  return displayed === null || isTransparentPhoto(displayed.uri);
}

export function selectCutout(photo: ItemPhoto, isSelected: boolean): ItemPhoto {
  return { ...photo, cutout: photo.cutout && { ...photo.cutout, isSelected } };
}
