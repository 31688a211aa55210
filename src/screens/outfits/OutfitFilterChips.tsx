import { memo, type ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { sortOccasions } from '../../domain/occasions';
import { useAppData } from '../../hooks/useAppData';

interface Props {
  occasionId: string | undefined;
  onSelectOccasion: (occasionId: string | undefined) => void;
  showsFavouritesOnly: boolean;
  onChangeFavouritesOnly: (showsFavouritesOnly: boolean) => void;
}

export const OutfitFilterChips = memo(function OutfitFilterChips({
  occasionId,
  onSelectOccasion,
  showsFavouritesOnly,
  onChangeFavouritesOnly,
}: Props): ReactElement {
  const occasions = useAppData((data) => sortOccasions(data.occasions));
  const hasFavourites = useAppData((data) => data.outfits.some((outfit) => outfit.isFavourite));
  return (
    <ChipRow>
      <Chip
        role="radio"
        label="All"
        isSelected={occasionId === undefined}
        onPress={() => onSelectOccasion(undefined)}
      />
      {occasions.map(({ id, name }) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === occasionId}
          onPress={() => onSelectOccasion(id)}
        />
      ))}
      {(hasFavourites || showsFavouritesOnly) && (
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
