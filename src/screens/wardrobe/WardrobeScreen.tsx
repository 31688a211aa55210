import { useMemo, useState, type ReactElement } from 'react';
import { FloatingButton } from '../../components/FloatingButton';
import { IconButton } from '../../components/IconButton';
import { ItemTile } from '../../components/items/ItemTile';
import { Screen } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { TileList } from '../../components/TileList';
import { LAUNDRY_FILTER } from '../../domain/itemFilter';
import { prepareItemSearch } from '../../domain/search';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation, useOpenItem } from '../../hooks/useAppNavigation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { BackupReminder } from '../backup/BackupReminder';
import { ActiveFilters } from './ActiveFilters';
import { BulkActionBar } from './BulkActionBar';
import { CategoryFilterChips } from './CategoryFilterChips';
import { FilterSheet } from './FilterSheet';
import { LaundryBar } from './LaundryBar';
import { useBulkSelection } from './useBulkSelection';
import { useSortCaption } from './useSortCaption';
import { useWardrobeQuery } from './useWardrobeQuery';
import { WardrobeEmptyState } from './WardrobeEmptyState';
import { SelectionHeader, WardrobeHeader } from './wardrobeHeaders';

export function WardrobeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const layout = useAppData((data) => data.settings.wardrobeLayout);
  const sort = useAppData((data) => data.settings.itemSort);
  const query = useWardrobeQuery();
  const selection = useBulkSelection(query.results);
  const getCaption = useSortCaption();
  const openItem = useOpenItem();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const selectCategory = useStableCallback(query.selectCategory);
  const showLaundry = useStableCallback(() => {
    query.setFilters([LAUNDRY_FILTER]);
    query.selectCategory(null);
  });
  const listHeader = useMemo(
    () => (
      <>
        <BackupReminder />
        <LaundryBar onShowLaundry={showLaundry} />
      </>
    ),
    [showLaundry],
  );
  const { selectedIds } = selection;

  return (
    <Screen
      omitsBottomInset
      header={
        selectedIds ? (
          <SelectionHeader selection={selection} listedItems={query.results} />
        ) : (
          <WardrobeHeader />
        )
      }
      footer={
        selectedIds && (
          <BulkActionBar items={selection.selectedItems} onDone={selection.endSelection} />
        )
      }
    >
      <SearchBar
        label="Search items"
        placeholder="Search your clothes"
        query={query.text}
        onChange={query.setText}
        onFocusChange={() => prepareItemSearch(query.results)}
      >
        <IconButton
          icon="options-outline"
          label="Filter and sort"
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </SearchBar>
      <CategoryFilterChips categoryId={query.categoryId} onSelect={selectCategory} />
      <ActiveFilters query={query} />
      {query.results.length === 0 ? (
        <WardrobeEmptyState query={query} />
      ) : (
        <TileList
          records={query.results}
          layout={layout}
          queryKey={JSON.stringify([query.categoryId, query.text, query.filters, sort])}
          header={listHeader}
          renderTile={(item) => (
            <ItemTile
              item={item}
              layout={layout}
              caption={getCaption(item)}
              isSelected={selectedIds?.has(item.id)}
              onPress={selectedIds ? selection.toggleItem : openItem}
              onLongPress={selection.toggleItem}
            />
          )}
        />
      )}
      {!selectedIds && (
        <FloatingButton
          label="Add item"
          onPress={() => navigation.navigate('ItemEditor', { categoryId: query.categoryId })}
        />
      )}
      {isFilterSheetOpen && (
        <FilterSheet query={query} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
