import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ColourDot } from '../../components/ColourDot';
import { Column, Row } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { findById } from '../../domain/collections';
import { formatSeasons } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { useUpdateItems } from '../../hooks/useUpdateItems';
import { describeArchive } from '../archive/describeArchive';

/** The name, colour, category and seasons, and the item's availability. */
export function ItemSummary({ item }: { item: ClothingItem }): ReactElement {
  const navigation = useAppNavigation();
  const formatters = useFormatters();
  const updateItems = useUpdateItems();
  const categoryName = useAppData((data) => findById(data.categories, item.categoryId)?.name);
  const seasons = formatSeasons(item.seasons);
  return (
    <Column>
      <Column $gap={2}>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.5}>
          {item.name}
        </Text>
        <Row $gap={6}>
          <ColourDot colour={item.colour} size={12} />
          <Text colour="textMuted">{joinParts([item.colour, categoryName, seasons], ' · ')}</Text>
        </Row>
      </Column>
      {item.archive ? (
        <Notice icon="archive-outline" message={describeArchive(item.archive, formatters)} />
      ) : (
        <Row $wraps>
          <Chip
            role="checkbox"
            icon={item.isInLaundry ? 'water' : 'water-outline'}
            label="In the laundry"
            isSelected={item.isInLaundry}
            onPress={() => void updateItems([item.id], { isInLaundry: !item.isInLaundry })}
          />
          <Chip
            icon="sparkles-outline"
            label="Style this"
            onPress={() => navigation.navigate('StyleItem', { itemId: item.id })}
          />
        </Row>
      )}
    </Column>
  );
}
