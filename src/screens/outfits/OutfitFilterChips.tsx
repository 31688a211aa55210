import { memo, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { ChoiceChip } from '../../components/ChoiceChip';
import { sortOccasions } from '../../domain/occasions';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  occasionId: string | undefined;
  onSelectOccasion: (occasionId: string | null) => void;
  showsFavouritesOnly: boolean;
  onChangeFavouritesOnly: (showsFavouritesOnly: boolean) => void;
}

export const OutfitFilterChips = memo(function OutfitFilterChips({
  occasionId,
  onSelectOccasion,
  showsFavouritesOnly,
  onChangeFavouritesOnly,
}: Props): ReactElement | null {
  const occasions = useAppData((data) => sortOccasions(data.occasions));
  const hasFavourites = useAppData((data) => data.outfits.some((outfit) => outfit.isFavourite));
  const offersFavourites = hasFavourites || showsFavouritesOnly;
  if (occasions.length === 0 && !offersFavourites) {
    return null;
  }
  return (
    <ChipRow>
      <ChoiceChip
        label="All"
        isSelected={occasionId === undefined}
        id={null}
        onSelect={onSelectOccasion}
      />
      {occasions.map(({ id, name }) => (
        <ChoiceChip
          key={id}

          label={name}
          isSelected={id === occasionId}
          id={id}
          onSelect={onSelectOccasion}
        />
      ))}
      {offersFavourites && (
        <Chip
          role="checkbox"
          icon="heart"
          label="Favourites"
          isSelected={showsFavouritesOnly}
          onPress={() => onChangeFavouritesOnly(!showsFavouritesOnly)}
        />
      )}
    </ChipRow>
  );
});
