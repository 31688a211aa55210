import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { useShallow } from 'zustand/react/shallow';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { StatusCircle, StatusCorner } from '../../components/items/ItemStatusIcons';
import { Fill } from '../../components/layout';
import { Collage } from '../../components/outfits/Collage';
import { SelectionOutline } from '../../components/selectionMarks';
import { Text } from '../../components/Text';
import { CardCaption, GridCaption, TILE_FRAMES } from '../../components/tileFrames';
import { findById, resolveIds } from '../../domain/collections';
import { isAvailable } from '../../domain/items';
import { getOutfitBackground, isIncomplete } from '../../domain/outfits';
import type { Layout, Outfit } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { indexWearDatesByOutfit } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  outfit: Outfit;
  layout?: Layout;
  /** When set, the tile is one option of a set. For the grid layout. */
  isSelected?: boolean;
  /** Pass a stable callback: the tile is memoised. */
  onPress: (outfitId: string) => void;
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
  const unavailableCount = items.filter((item) => !isAvailable(item)).length;
  const summary = [
    formatCount(items.length, 'item'),
    wearCount && `Worn ${formatCount(wearCount, 'time')}`,
    unavailableCount && `${unavailableCount} unavailable`,
  ]
    .filter(Boolean)
    .join(' · ');

  const Frame = TILE_FRAMES[layout];
  const favouriteIcon = outfit.isFavourite && (
    <StatusCircle>
      <Icon name="heart" size={13} colour="accent" />
    </StatusCircle>
  );
  const badges = (
    <Badges>
      {incompleteLabel && <Badge label={incompleteLabel} colour="warning" />}
      {occasionName && <Badge label={occasionName} />}
    </Badges>
  );
  return (
    <Frame
      testID="outfit-tile"
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={outfit.name}
      aria-checked={isSelected}
      accessibilityHint={[incompleteLabel, occasionName, summary].filter(Boolean).join(', ')}
      onPress={() => onPress(outfit.id)}
    >
      <Collage
        items={items}
        background={getOutfitBackground(outfit)}
        placements={outfit.placements}
        size={layout === 'rows' ? 60 : undefined}
      />
      {layout === 'rows' && (
        <>
          <Fill>
            <Text variant="bodyStrong" numberOfLines={1}>
              {outfit.name}
            </Text>
          </Fill>
          {favouriteIcon}
          {badges}
        </>
      )}
      {layout === 'cards' && (
        <CardCaption>
          <Fill>
            <Text variant="section" numberOfLines={2}>
              {outfit.name}
            </Text>
            <Text variant="detail" colour="textMuted">
              {summary}
            </Text>
          </Fill>
          {favouriteIcon}
          {badges}
        </CardCaption>
      )}
      {layout === 'grid' && (
        <>
          {isSelected && <SelectionOutline />}
          {favouriteIcon && <StatusCorner>{favouriteIcon}</StatusCorner>}
          <GridCaption>
            <Text variant="label" numberOfLines={1}>
              {outfit.name}
            </Text>
            <Text
              variant="caption"
              colour={incompleteLabel ? 'warning' : 'textMuted'}
              numberOfLines={1}
            >
              {[incompleteLabel, occasionName].filter(Boolean).join(' · ')}
            </Text>
          </GridCaption>
        </>
      )}
    </Frame>
  );
});

const Badges = styled.View`
  align-items: flex-end;
  max-width: 45%;
`;
