import type { ReactElement } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { findRecentWearDate } from '../../domain/calendar/plans';
import type { WearSelection } from '../../domain/calendar/selection';
import { formatDaysAgo } from '../../domain/formatters';
import { useAppData } from '../../hooks/useAppData';
import { useToday } from '../../hooks/useToday';

/** Says when a planned `selection` was worn in the last 7 days. */
export function RecentWearNotice({ selection }: { selection: WearSelection }): ReactElement | null {
  const today = useToday();
  const date = useAppData(({ wears }) => findRecentWearDate(wears, selection, today));
  if (date === null) {
    return null;
  }
  return (
    <Row $gap={6}>
      <Icon name="repeat" size={16} colour="warning" />
      <Text variant="label" colour="warning" aria-live="polite">
        You wore this {formatDaysAgo(date, today).toLowerCase()}
      </Text>
    </Row>
  );
}
