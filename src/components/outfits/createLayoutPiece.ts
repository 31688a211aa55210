import { getItemIcon, getItemRole } from '../../domain/categories';
import type { LayoutPiece } from '../../domain/flatLay/geometry';
import { getDisplayedPhoto, isSilhouette } from '../../domain/itemPhoto';
import type { Category, ClothingItem } from '../../domain/records';
import { getIllustrationAspectRatio } from '../garments/garmentShapes';

export function createLayoutPiece(categories: Category[], item: ClothingItem): LayoutPiece {
  const photo = getDisplayedPhoto(item);
  return {
    itemId: item.id,
    role: getItemRole(categories, item),
    aspectRatio: photo?.aspectRatio ?? getIllustrationAspectRatio(getItemIcon(categories, item)),
    isSilhouette: isSilhouette(item),
  };
}
