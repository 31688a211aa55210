import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { findLoggedEntry } from '../../domain/calendar/wearToday';
import { useAppData } from '../../hooks/useAppData';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToday } from '../../hooks/useToday';
import { useLogWear } from './useLogWear';

interface Props {
  itemIds: string[];
  outfitId?: string;
}

/** Logs the items in one tap. Once they are logged, it opens that entry. */
export function WearTodayButton({ itemIds, outfitId }: Props): ReactElement {
  const navigation = useAppNavigation();
  const today = useToday();
  const logWear = useExclusiveAction(useLogWear());
  const entry = useAppData(({ wears }) =>
    findLoggedEntry(wears, { itemIds, outfitId: outfitId ?? null }, today),
  );
  return entry ? (
    <Button
      label="Worn today"
      icon="checkmark-circle"
      variant="secondary"
      onPress={() => navigation.navigate('WearEditor', { date: entry.date, entryId: entry.id })}
    />
  ) : (
    <Button
      label="Wear today"
      icon="checkmark"
      isDisabled={itemIds.length === 0}
      onPress={() => logWear(itemIds, outfitId)}
    />
  );
}
