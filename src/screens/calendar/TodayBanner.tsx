import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../components/Icon';
import { Fill } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { countStreakDays } from '../../domain/calendar/monthView';
import { findById, resolveIds } from '../../domain/collections';
import type { Outfit, WearEntry } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { listDistinctItemIds, listEntriesOn } from '../../domain/wearHistory';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { getColour, RADIUS } from '../../theme/tokens';
import { DayPicture } from './DayPicture';

interface Props {
  today: string;
  onOpenDay: (date: string) => void;
}

function describeEntries(entries: WearEntry[], outfits: Outfit[]): string {
  if (entries.length === 0) {
    return 'What are you wearing?';
  }
  if (entries.some((entry) => entry.status === 'planned')) {
    return 'Did you wear this?';
  }
  const outfit = entries.length === 1 ? findById(outfits, entries[0].outfitId) : undefined;
  return outfit?.name ?? `${formatCount(listDistinctItemIds(entries).length, 'item')} worn`;
}

/** Opens the editor while today has no entry, and today's sheet afterwards. */
export function TodayBanner({ today, onOpenDay }: Props): ReactElement {
  const navigation = useAppNavigation();
  const { formatDate } = useFormatters();
  const { wears, outfits, items } = useAppData((data) => data);
  const streakDayCount = useMemo(() => countStreakDays(wears, today), [wears, today]);
  const entries = listEntriesOn(wears, today);
  const isEmpty = entries.length === 0;
  const plan = entries.find((entry) => entry.status === 'planned');
  const title = describeEntries(entries, outfits);
  const streakText = streakDayCount > 1 ? ` · ${streakDayCount}-day streak` : '';
  const dateText = formatDate(today, 'weekdayShort') + streakText;
  return (
    <Banner
      aria-label={`${dateText}. ${title}${isEmpty ? ' Log' : ''}`}
      accessibilityHint={isEmpty ? 'Logs an outfit for today' : "Opens today's entries"}
      onPress={() =>
        isEmpty ? navigation.navigate('WearEditor', { date: today }) : onOpenDay(today)
      }
    >
      <Fill>
        <Text variant="detail" colour="onPrimary">
          {dateText}
        </Text>
        <Text variant="section" colour="onPrimary" numberOfLines={2} maxFontSizeMultiplier={1.6}>
          {title}
        </Text>
      </Fill>
      {isEmpty ? (
        <Pill>
          <Icon name="add" size={18} colour="primary" />
          <Text variant="bodyStrong" colour="primary" maxFontSizeMultiplier={1.3}>
            Log
          </Text>
        </Pill>
      ) : (
        <>
          <PictureFrame>
            <DayPicture items={resolveIds(items, plan?.itemIds ?? listDistinctItemIds(entries))} />
          </PictureFrame>
          <Icon name="chevron-forward" size={18} colour="onPrimary" />
        </>
      )}
    </Banner>
  );
}

const Banner = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: 72px;
  padding: 10px 14px 10px 18px;
  border-radius: ${RADIUS.card}px;
  background-color: ${getColour('primary')};
`;

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 2px;
  padding: 9px 16px 9px 11px;
  border-radius: ${RADIUS.full}px;
  background-color: ${getColour('onPrimary')};
`;

const PictureFrame = styled.View`
  width: 52px;
  height: 52px;
  border-radius: ${RADIUS.field}px;
  background-color: ${getColour('photoBackground')};
`;
