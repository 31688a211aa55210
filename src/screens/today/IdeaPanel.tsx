import type { ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { Column } from '../../components/layout';
import type { Weather } from '../../domain/records';
import { WeatherChips } from '../shared/WeatherChips';
import { IdeaCard } from './IdeaCard';
import { OccasionChip } from './OccasionChip';
import { ShortageCard } from './ShortageCard';
import { useIdeaSession } from './useIdeaSession';

interface Props {
  title: string;
  weather: Weather;
  weatherOptions?: readonly Weather[];
  onWeatherChange: (weather: Weather) => void;
  /** An item that every idea contains. */
  anchorId?: string;
}

/** The weather and occasion controls, above an idea or the reason why there is none. */
export function IdeaPanel({
  title,
  weather,
  weatherOptions,
  onWeatherChange,
  anchorId,
}: Props): ReactElement {
  const session = useIdeaSession(weather, anchorId ? [anchorId] : []);
  const { suggestion } = session;
  const hasUserLocks = session.lockedIds.some((id) => id !== anchorId);
  return (
    <Column>
      <ChipRow extendsIntoGutter>
        <WeatherChips value={weather} options={weatherOptions} onChange={onWeatherChange} />
        <OccasionChip occasionId={session.request.occasionId} onChange={session.selectOccasion} />
      </ChipRow>
      {suggestion.idea ? (
        <IdeaCard title={title} idea={suggestion.idea} session={session} anchorId={anchorId} />
      ) : (
        <ShortageCard
          shortage={suggestion.shortage}
          onUnlock={hasUserLocks ? session.unlockAll : undefined}
        />
      )}
    </Column>
  );
}
