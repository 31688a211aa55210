import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { FavouriteMark, StatusCorner } from '../../components/items/ItemStatusIcons';
import { Collage, MAX_THUMBNAILS } from '../../components/outfits/Collage';
import { SelectionOutline } from '../../components/selectionMarks';
import { TILE_FRAMES } from '../../components/tileFrames';
import { findById, resolveIds } from '../../domain/collections';
import { isAvailable } from '../../domain/items';
import { getOutfitBackground, isIncomplete } from '../../domain/outfits';
import type { ClothingItem, Layout, Outfit } from '../../domain/records';
import { formatCount, joinParts } from '../../domain/text';
import { indexWearDatesByOutfit } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { OutfitCaption } from './OutfitCaption';

interface Props {
  outfit: Outfit;
  layout?: Layout;
  /** When set, the tile is one option of a set. For the grid layout. */
  isSelected?: boolean;
  /** Pass a stable callback: the tile is memoised. */
  onPress: (outfitId: string) => void;
}

const ROW_COLLAGE_SIZE = 60;

function summariseItems(items: ClothingItem[], wearCount: number | undefined): string {
  const unavailableCount = items.filter((item) => !isAvailable(item)).length;
  return joinParts(
    [
      formatCount(items.length, 'item'),
      wearCount && `Worn ${formatCount(wearCount, 'time')}`,
      unavailableCount && `${unavailableCount} unavailable`,
    ],
    ' · ',
  );
}

export const OutfitTile = memo(function OutfitTile({
  outfit,
  layout = 'grid',
  isSelected,
  onPress,
}: Props): ReactElement {
  const items = useAppData(useShallow((data) => resolveIds(data.items, outfit.itemIds)));
  const occasionName = useAppData((data) => findById(data.occasions, outfit.occasionId)?.name);
  const wearCount = useAppData((data) => indexWearDatesByOutfit(data.wears).get(outfit.id)?.length);
  const incompleteLabel = useAppData((data) => isIncomplete(outfit, data.items) && 'Incomplete');
  const summary = summariseItems(items, wearCount);
  const hiddenCount = items.length - MAX_THUMBNAILS;
  const Frame = TILE_FRAMES[layout];
  return (
    <Frame
      testID="outfit-tile"
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={joinParts([
        outfit.name,
        layout === 'cards' && summary,
        incompleteLabel,
        occasionName,
        hiddenCount > 0 && `+${hiddenCount} more`,
        outfit.isFavourite && 'Favourite',
      ])}
      aria-checked={isSelected}
      // Reversed, so that the name comes first in reading order and the collage first on screen.
      style={{ flexDirection: layout === 'rows' ? 'row-reverse' : 'column-reverse' }}
      onPress={() => onPress(outfit.id)}
    >
      <OutfitCaption
        outfit={outfit}
        layout={layout}
        summary={summary}
        incompleteLabel={incompleteLabel}
        occasionName={occasionName}
      />
      <Collage
        items={items}
        background={getOutfitBackground(outfit)}
        placements={outfit.placements}
        size={layout === 'rows' ? ROW_COLLAGE_SIZE : undefined}
      />
      {isSelected && <SelectionOutline />}
      {layout === 'grid' && outfit.isFavourite && (
        <StatusCorner>
          <FavouriteMark />
        </StatusCorner>
      )}
    </Frame>
  );
});
