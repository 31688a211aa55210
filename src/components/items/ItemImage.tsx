import { Image } from 'expo-image';
import { use, useState, type ReactElement } from 'react';
import { getItemIcon } from '../../domain/categories';
import { getColourValue } from '../../domain/colours';
import { getDisplayedPhoto } from '../../domain/itemPhoto';
import type { ClothingItem, ItemPhoto } from '../../domain/records';
import { GarmentIllustration } from '../garments/GarmentIllustration';
import { ItemImageContext } from './ItemImageContext';

/** A saved item or the draft of one. */
export type ItemAppearance = ItemPhoto & Pick<ClothingItem, 'categoryId' | 'colour'>;

interface Props {
  item: ItemAppearance;
  /** Loads the photo instead of its thumbnail. */
  isFullSize?: boolean;
  /** Called when the photo has loaded or failed. */
  onLoadEnd?: () => void;
}

const FILL_STYLE = { width: '100%', height: '100%' } as const;

/** Fits the whole photo into its parent; without a readable photo, the category's icon. */
export function ItemImage({ item, isFullSize = false, onLoadEnd }: Props): ReactElement {
  const { resolveUri, categories } = use(ItemImageContext);
  const [failedPath, setFailedPath] = useState<string>();
  const photo = getDisplayedPhoto(item);
  const path = isFullSize ? photo?.uri : photo?.thumbnailUri;

  const uri = path === undefined || path === failedPath ? null : resolveUri(path);
  if (uri === null) {
    return (
      <GarmentIllustration
        icon={getItemIcon(categories, item)}
        colour={getColourValue(item.colour)}
      />
    );
  }
  return (
    <Image
      testID="item-photo"
      accessible={false}
      accessibilityLabel=""
      source={{ uri }}
      recyclingKey={path}
      contentFit="contain"
      cachePolicy="memory"
      loading="eager"
      style={FILL_STYLE}
      onLoadEnd={onLoadEnd}
      onError={() => setFailedPath(path)}
    />
  );
}
