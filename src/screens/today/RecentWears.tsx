import type { ReactElement } from 'react';
import { GridCaption } from '../../components/GridCaption';
import { Collage, MAX_THUMBNAILS } from '../../components/outfits/Collage';
import { Section } from '../../components/Section';
import { TILE_FRAMES } from '../../components/tileFrames';
import { TileStrip } from '../../components/TileStrip';
import { findById, resolveIds } from '../../domain/collections';
import { formatDaysAgo } from '../../domain/formatters';
import { getOutfitBackground } from '../../domain/outfits';
import type { WearEntry } from '../../domain/records';
import { formatCount, joinParts } from '../../domain/text';
import { getWornEntries } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';

const MAX_ENTRY_COUNT = 7;

const Frame = TILE_FRAMES.grid;

/** The latest wears before `today`. Renders nothing when there is none. */
export function RecentWears({ today }: { today: string }): ReactElement | null {
  const wornEntries = useAppData((data) => getWornEntries(data.wears));
  const endIndex = wornEntries.findLastIndex(({ date }) => date < today) + 1;
  const entries = wornEntries.slice(Math.max(0, endIndex - MAX_ENTRY_COUNT), endIndex).reverse();
  if (entries.length === 0) {
    return null;
  }
  return (
    <Section title="Recently worn">
      <TileStrip
        records={entries}
        renderTile={(entry) => <WearTile entry={entry} today={today} />}
      />
    </Section>
  );
}

function WearTile({ entry, today }: { entry: WearEntry; today: string }): ReactElement {
  const navigation = useAppNavigation();
  const allItems = useAppData((data) => data.items);
  const outfit = useAppData((data) => findById(data.outfits, entry.outfitId));
  const items = resolveIds(allItems, entry.itemIds);
  const hiddenCount = items.length - MAX_THUMBNAILS;
  const dateLabel = formatDaysAgo(entry.date, today);
  const name = outfit?.name ?? formatCount(items.length, 'item');
  return (
    <Frame
      aria-label={joinParts([dateLabel, name, hiddenCount > 0 && `+${hiddenCount} more`])}
      // Reversed, so that the date comes first in reading order and the collage first on screen.
      style={{ flexDirection: 'column-reverse' }}
      onPress={() => navigation.navigate('WearEditor', { date: entry.date, entryId: entry.id })}
    >
      <GridCaption title={dateLabel} detail={name} />
      <Collage items={items} background={outfit && getOutfitBackground(outfit)} />
    </Frame>
  );
}
