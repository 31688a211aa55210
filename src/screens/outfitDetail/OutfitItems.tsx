import type { ReactElement } from 'react';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Card, Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { groupItemsByCategory, sortCategories } from '../../domain/categories';
import { getUnavailableLabel } from '../../domain/items';
import type { ClothingItem } from '../../domain/records';
import { joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useOpenItem } from '../../hooks/useAppNavigation';

/** The items of an outfit, grouped by category. */
export function OutfitItems({ items }: { items: ClothingItem[] }): ReactElement | null {
  const categories = useAppData((data) => sortCategories(data.categories));
  const openItem = useOpenItem();
  const itemsByCategory = groupItemsByCategory(items);
  if (items.length === 0) {
    return null;
  }
  return (
    <Section title="Items">
      <Card $gap={8}>
        {categories
          .filter(({ id }) => itemsByCategory.has(id))
          .map((category) => (
            <Column key={category.id} $gap={0}>
              <Text variant="label" colour="textMuted" role="heading">
                {category.name}
              </Text>
              {itemsByCategory.get(category.id)?.map((item) => (
                <ListRow
                  key={item.id}
                  label={item.name}
                  detail={joinParts([item.colour, getUnavailableLabel(item)], ' · ')}
                  leading={<ItemThumbnail item={item} size={52} />}
                  onPress={() => openItem(item.id)}
                />
              ))}
            </Column>
          ))}
      </Card>
    </Section>
  );
}
