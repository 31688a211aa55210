import { useMemo, useState } from 'react';
import { findById, hasSameIds, toggleValue } from '../../domain/collections';
import { suggestIdea, type IdeaRequest, type Suggestion } from '../../domain/ideas/suggestions';
import type { Weather } from '../../domain/records';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useToday';

/** What the user did to the idea. It applies only to the date and weather in `scope`. */
interface Progress extends Pick<IdeaRequest, 'keptIds' | 'shuffle'> {
  scope: string;
}

export interface IdeaSession {
  request: IdeaRequest;
  suggestion: Suggestion;
  lockedIds: string[];
  /** True when the last shuffle found no other idea. */
  isOnlyIdea: boolean;
  selectOccasion: (occasionId: string | null) => void;
  toggleLock: (itemId: string) => void;
  unlockAll: () => void;
  shuffle: () => void;
  /** A null `replacementId` removes the item. */
  replaceItem: (itemId: string, replacementId: string | null) => void;
  /** Keeps the current items through a change of the data, wherever they stay valid. */
  keepItems: () => void;
}

/** The idea is derived on every change, so it never shows an item that became unavailable. */
export function useIdeaSession(weather: Weather, initialLockedIds: string[]): IdeaSession {
  const data = useAppData((appData) => appData);
  const today = useToday();
  const scope = `${today} ${weather}`;
  const [selectedOccasionId, setSelectedOccasionId] = useState<string | null>(null);
  const [lockedIds, setLockedIds] = useState(initialLockedIds);
  const [progress, setProgress] = useState<Progress>({ scope });
  const { keptIds, shuffle }: Progress = progress.scope === scope ? progress : { scope };
  const occasionId = findById(data.occasions, selectedOccasionId)?.id ?? null;

  const request = useMemo(
    () => ({ today, weather, occasionId, lockedIds, keptIds, shuffle }),
    [today, weather, occasionId, lockedIds, keptIds, shuffle],
  );
  const suggestion = useMemo(() => suggestIdea(data, request), [data, request]);
  const itemIds = suggestion.idea?.items.map(({ id }) => id) ?? [];
  // A locked item leaves the idea when it becomes unavailable or does not suit the weather.
  const shownLockedIds = lockedIds.filter((id) => itemIds.includes(id));
  const keepItems = (): void => setProgress({ scope, shuffle, keptIds: itemIds });

  return {
    request,
    suggestion,
    lockedIds,
    isOnlyIdea: !keptIds && shuffle !== undefined && hasSameIds(shuffle.previousIds, itemIds),
    keepItems,
    selectOccasion: (id) => {
      setSelectedOccasionId(id);
      setProgress({ scope });
    },
    toggleLock: (itemId) => {
      setLockedIds(toggleValue(shownLockedIds, itemId));
      keepItems();
    },
    unlockAll: () => setLockedIds(initialLockedIds),
    shuffle: () => {
      setLockedIds(shownLockedIds);
      setProgress({ scope, shuffle: { count: (shuffle?.count ?? 0) + 1, previousIds: itemIds } });
    },
    replaceItem: (itemId, replacementId) => {
      const replaceIn = (ids: string[]): string[] =>
        ids.flatMap((id) => (id === itemId ? (replacementId ?? []) : id));
      setLockedIds(replaceIn(shownLockedIds));
      setProgress({ scope, shuffle, keptIds: replaceIn(itemIds) });
    },
  };
}
