import { useMemo, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { ItemTile } from '../../components/items/ItemTile';
import { Screen } from '../../components/Screen';
import { TileList } from '../../components/TileList';
import { resolveIds } from '../../domain/collections';
import { useAppData } from '../../hooks/useAppData';
import { useOpenItem } from '../../hooks/useAppNavigation';
import type { ScreenProps } from '../../navigation/routes';

/** The items behind a figure. */
export function ItemListScreen({ navigation, route }: ScreenProps<'ItemList'>): ReactElement {
  const { title, itemIds } = route.params;
  const allItems = useAppData((data) => data.items);
  const items = useMemo(() => resolveIds(allItems, itemIds), [allItems, itemIds]);
  const openItem = useOpenItem();
  return (
    <Screen header={<StackHeader title={title} onBack={navigation.goBack} />}>
      {items.length === 0 ? (
        <EmptyState
          icon="shirt-outline"
          title="No items here"
          message="Go back and try another figure or period."
        />
      ) : (
        <TileList
          records={items}
          layout="grid"
          renderTile={(item) => <ItemTile item={item} onPress={openItem} />}
        />
      )}
    </Screen>
  );
}
