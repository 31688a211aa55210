import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ItemTile } from '../../components/items/ItemTile';
import { Fill } from '../../components/layout';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { TileList } from '../../components/TileList';
import { sortNewestFirst } from '../../domain/itemSort';
import type { Category, ClothingItem } from '../../domain/records';
import { searchItems } from '../../domain/search';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStableCallback } from '../../hooks/useStableCallback';
import { GUTTER } from '../../theme/tokens';
import { CategoryPager } from './CategoryPager';

interface Props {
  selectedIds: readonly string[];
  onToggle: (itemId: string) => void;
  onSearchFocusChange?: (isFocused: boolean) => void;
}

/** Fills its parent with a swipeable page for each category, or with the results of a search. */
export function ItemPicker({ selectedIds, onToggle, onSearchFocusChange }: Props): ReactElement {
  const navigation = useAppNavigation();
  const items = useAppData((data) => sortNewestFirst(data.items));
  const [query, setQuery] = useState<string | null>(null);
  const handleToggle = useStableCallback(onToggle);

  function closeSearch(): void {
    setQuery(null);
    onSearchFocusChange?.(false);
  }

  function renderItems(pageItems: ClothingItem[]): ReactElement {
    return (
      <TileList
        records={pageItems}
        layout="grid"
        bottomPadding={8}
        queryKey={query ?? ''}
        renderTile={(item) => (
          <ItemTile
            item={item}
            caption={null}
            isSelected={selectedIds.includes(item.id)}
            onPress={handleToggle}
          />
        )}
      />
    );
  }

  function renderPage(pageItems: ClothingItem[], { id, name }: Category): ReactElement {
    return pageItems.length > 0 ? (
      renderItems(pageItems)
    ) : (
      <EmptyPage>
        <Text colour="textMuted" isCentred>
          Nothing in this category
        </Text>
        <Button
          label={`Add to ${name}`}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('ItemEditor', { categoryId: id })}
        />
      </EmptyPage>
    );
  }

  if (query === null) {
    return (
      <CategoryPager
        items={items}
        selectedIds={selectedIds}
        renderPage={renderPage}
        onSearch={() => setQuery('')}
      />
    );
  }
  const matches = searchItems(items, query);
  return (
    <Fill>
      <SearchBar
        label="Search items"
        query={query}
        onChange={setQuery}
        autoFocus
        onFocusChange={onSearchFocusChange}
      >
        <IconButton icon="close" label="Close search" onPress={closeSearch} />
      </SearchBar>
      {matches.length > 0 ? (
        renderItems(matches)
      ) : (
        <EmptyPage>
          <Text colour="textMuted">No matches</Text>
        </EmptyPage>
      )}
    </Fill>
  );
}

const EmptyPage = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: ${GUTTER}px;
`;
