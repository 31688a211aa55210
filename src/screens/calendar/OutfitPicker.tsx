import { useMemo, useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { SearchBar } from '../../components/SearchBar';
import { TileList } from '../../components/TileList';
import { findById } from '../../domain/collections';
import type { Outfit } from '../../domain/records';
import { searchOutfits } from '../../domain/search';
import { useAppData } from '../../hooks/useAppData';
import { useStableCallback } from '../../hooks/useStableCallback';
import { OutfitTile } from '../shared/OutfitTile';

interface Props {
  selectedId: string | null;
  onSelect: (outfit: Outfit) => void;
  onSearchFocusChange: (isFocused: boolean) => void;
}

/** Fills its parent with the saved outfits that have an item, newest first. */
export function OutfitPicker({ selectedId, onSelect, onSearchFocusChange }: Props): ReactElement {
  const allOutfits = useAppData((data) => data.outfits);
  const [query, setQuery] = useState('');
  const outfits = useMemo(
    () => allOutfits.filter(({ itemIds }) => itemIds.length > 0).reverse(),
    [allOutfits],
  );
  const matches = useMemo(() => searchOutfits(outfits, query), [outfits, query]);
  const handlePress = useStableCallback((outfitId: string) => {
    const outfit = findById(allOutfits, outfitId);
    if (outfit) {
      onSelect(outfit);
    }
  });

  if (outfits.length === 0) {
    return (
      <EmptyState
        icon="grid-outline"
        title="No outfits yet"
        message="Choose two or more items instead, then tap “Save as outfit”."
      />
    );
  }
  return (
    <>
      <SearchBar
        label="Search outfits"
        query={query}
        onChange={setQuery}
        onFocusChange={onSearchFocusChange}
      />
      {matches.length === 0 ? (
        <EmptyState icon="search-outline" title="No matches" message="Try another name." />
      ) : (
        <TileList
          records={matches}
          layout="grid"
          bottomPadding={8}
          queryKey={query}
          renderTile={(outfit) => (
            <OutfitTile
              outfit={outfit}
              isSelected={outfit.id === selectedId}
              onPress={handlePress}
            />
          )}
        />
      )}
    </>
  );
}
