import { useMemo, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { SearchBar } from '../../components/SearchBar';
import { Text } from '../../components/Text';
import { TileList } from '../../components/TileList';
import { findById } from '../../domain/collections';
import { getActiveItems } from '../../domain/items';
import { MIN_OUTFIT_ITEMS } from '../../domain/limits';
import { sortOutfits } from '../../domain/outfits';
import { searchOutfits } from '../../domain/search';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation, useOpenOutfit } from '../../hooks/useAppNavigation';
import { OutfitTile } from '../shared/OutfitTile';
import { OutfitFilterChips } from './OutfitFilterChips';
import { OutfitSortButton } from './OutfitSortButton';

const TOO_FEW_ITEMS_HINT = `Add at least ${MIN_OUTFIT_ITEMS} items to build an outfit`;

export function SavedOutfits(): ReactElement {
  const navigation = useAppNavigation();
  const hasOutfits = useAppData((data) => data.outfits.length > 0);
  const canBuild = useAppData((data) => getActiveItems(data.items).length >= MIN_OUTFIT_ITEMS);
  const openBuilder = (): void => navigation.navigate('OutfitBuilder');
  return (
    <>
      {hasOutfits ? (
        <OutfitList hint={canBuild ? null : TOO_FEW_ITEMS_HINT} />
      ) : (
        <EmptyState
          icon="grid-outline"
          title="No outfits yet"
          message={
            canBuild ? 'Put a few pieces together and give them a name.' : TOO_FEW_ITEMS_HINT
          }
        >
          {canBuild ? (
            <Button label="Build an outfit" onPress={openBuilder} />
          ) : (
            <Button label="Add clothes" onPress={() => navigation.navigate('ItemEditor')} />
          )}
        </EmptyState>
      )}
      <FloatingButton label="Add outfit" onPress={openBuilder} />
    </>
  );
}

function OutfitList({ hint }: { hint: string | null }): ReactElement {
  const layout = useAppData((data) => data.settings.outfitLayout);
  const sort = useAppData((data) => data.settings.outfitSort);
  const outfits = useAppData((data) => sortOutfits(data.outfits, sort));
  const openOutfit = useOpenOutfit();
  const [query, setQuery] = useState('');
  const [chosenOccasionId, setChosenOccasionId] = useState<string | null>(null);
  const [showsFavouritesOnly, setShowsFavouritesOnly] = useState(false);
  const occasionId = useAppData((data) => findById(data.occasions, chosenOccasionId)?.id);

  const results = useMemo(
    () =>
      searchOutfits(outfits, query).filter(
        (outfit) =>
          (occasionId === undefined || outfit.occasionId === occasionId) &&
          (!showsFavouritesOnly || outfit.isFavourite),
      ),
    [outfits, query, occasionId, showsFavouritesOnly],
  );

  function clearFilters(): void {
    setQuery('');
    setChosenOccasionId(null);
    setShowsFavouritesOnly(false);
  }

  return (
    <>
      <SearchBar label="Search outfits" query={query} onChange={setQuery}>
        <OutfitSortButton />
      </SearchBar>
      <OutfitFilterChips
        occasionId={occasionId}
        onSelectOccasion={setChosenOccasionId}
        showsFavouritesOnly={showsFavouritesOnly}
        onChangeFavouritesOnly={setShowsFavouritesOnly}
      />
      {hint && (
        <Text variant="detail" colour="textMuted" isCentred>
          {hint}
        </Text>
      )}
      {results.length === 0 ? (
        <EmptyState
          icon="search-outline"
          title="No matches"
          message="Try other words or another occasion."
        >
          <Button label="Show all outfits" variant="secondary" onPress={clearFilters} />
        </EmptyState>
      ) : (
        <TileList
          records={results}
          layout={layout}
          queryKey={JSON.stringify([query, occasionId, showsFavouritesOnly, sort])}
          renderTile={(outfit) => (
            <OutfitTile outfit={outfit} layout={layout} onPress={openOutfit} />
          )}
        />
      )}
    </>
  );
}
