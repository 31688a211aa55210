import type { ReactElement } from 'react';
import { SEASON_LABELS } from '../domain/items';
import { SEASONS, type Season } from '../domain/records';
import { Chip } from './Chip';
import { Row } from './layout';

interface Props {
  seasons: readonly Season[];
  /** Receives the seasons in calendar order. */
  onChange: (seasons: Season[]) => void;
}

export function SeasonChips({ seasons, onChange }: Props): ReactElement {
  function toggleSeason(toggled: Season): void {
    onChange(SEASONS.filter((season) => seasons.includes(season) !== (season === toggled)));
  }
  return (
    <Row $wraps>
      {SEASONS.map((season) => (
        <Chip
          key={season}
          role="checkbox"
          label={SEASON_LABELS[season]}
          isSelected={seasons.includes(season)}
          onPress={() => toggleSeason(season)}
        />
      ))}
    </Row>
  );
}
