import type { ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { ScrollBody } from '../../components/ScrollBody';
import { listEntriesOn } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useUpdateSettings } from '../../hooks/useCommit';
import { useToday } from '../../hooks/useToday';
import { WearEntryCard } from '../calendar/WearEntryCard';
import { IdeaPanel } from './IdeaPanel';
import { RecentWears } from './RecentWears';

export function TodaySegment(): ReactElement {
  const today = useToday();
  const wears = useAppData((data) => data.wears);
  const weather = useAppData((data) => data.settings.weather);
  const updateSettings = useUpdateSettings();
  return (
    <ScrollBody>
      {listEntriesOn(wears, today).map((entry) => (
        <WearEntryCard key={entry.id} entry={entry} />
      ))}
      <IdeaPanel
        title="An idea for today"
        weather={weather}
        onWeatherChange={(nextWeather) => updateSettings({ weather: nextWeather })}
      />
      <Deferred>
        <RecentWears today={today} />
      </Deferred>
    </ScrollBody>
  );
}
