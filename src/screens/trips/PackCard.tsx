import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import type { AppData } from '../../domain/appData';
import { suggestIdea } from '../../domain/ideas/suggestions';
import type { Trip } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { countEmptyDays, packTrip } from '../../domain/trips/packing';
import type { PackingStyle } from '../../domain/trips/packingSearch';
import { useAppData } from '../../hooks/useAppData';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useAppEnvironment } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { useUndoableCommit } from '../calendar/useUndoableCommit';

const STYLE_OPTIONS = [
  { value: 'fewest', label: 'Fewest items' },
  { value: 'varied', label: 'More variety' },
] as const;

const STYLE_DESCRIPTIONS: Record<PackingStyle, string> = {
  fewest: 'with as little as possible, and no top two days in a row',
  varied: 'with a fresh top each day where it can, and a few bottoms',
};

function explainEmptyDays(data: AppData, { weather }: Trip, today: string): string {
  const { shortage } = suggestIdea(data, { today, weather, occasionId: null });
  return shortage
    ? `${shortage.title}. ${shortage.message}`
    : `You need another top for ${weather} weather, so that none is worn two days in a row.`;
}

/** Renders nothing when the trip has no day left to fill. */
export function PackCard({ trip }: { trip: Trip }): ReactElement | null {
  const { store } = useAppEnvironment();
  const commit = useUndoableCommit();
  const today = useToday();
  const wears = useAppData((data) => data.wears);
  const [style, setStyle] = useState<PackingStyle>('fewest');
  const [failure, setFailure] = useState<{ data: AppData; message: string } | null>(null);
  const isFailureCurrent = useAppData((data) => data === failure?.data);
  const emptyDayCount = countEmptyDays(wears, trip, today);

  const handlePack = useExclusiveAction(async () => {
    const isSaved = await commit(
      (data, context) => packTrip(data, trip.id, style, context),
      'Outfits planned',
    );
    const { data } = store.getState();
    if (isSaved && countEmptyDays(data.wears, trip, today) > 0) {
      setFailure({ data, message: explainEmptyDays(data, trip, today) });
    }
  });

  if (emptyDayCount === 0) {
    return null;
  }
  return (
    <Card>
      <SegmentedControl
        label="How to pack"
        options={STYLE_OPTIONS}
        value={style}
        onChange={setStyle}
      />
      <Text colour="textMuted">
        Cedar fills the {formatCount(emptyDayCount, 'empty day')} {STYLE_DESCRIPTIONS[style]}.
      </Text>
      {failure && isFailureCurrent && (
        <Notice icon="alert-circle-outline" colour="warning" message={failure.message} />
      )}
      <Button label="Pack for me" icon="sparkles-outline" onPress={handlePack} />
    </Card>
  );
}
