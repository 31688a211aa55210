import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Card, Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { listDuePlans } from '../../domain/calendar/plans';
import { addDays } from '../../domain/dates';
import type { WearEntry } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { WearEntryCard } from './WearEntryCard';

/** The next plan takes the position of an answered one. */
const MAX_VISIBLE_COUNT = 5;

/** The unanswered plans before `today`. Renders nothing when there are none. */
export function DuePlans({ today }: { today: string }): ReactElement | null {
  const wears = useAppData((data) => data.wears);
  const plans = useMemo(() => listDuePlans(wears, addDays(today, -1)), [wears, today]);
  return plans.length > 0 ? <DuePlansRow plans={plans} /> : null;
}

function DuePlansRow({ plans }: { plans: WearEntry[] }): ReactElement {
  const { formatDate } = useFormatters();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  const title = `${formatCount(plans.length, 'plan')} to confirm`;
  return (
    <Card $padding={0} style={{ paddingHorizontal: 14 }}>
      <ListRow label={title} icon="help" onPress={() => setIsOpen(true)} />
      {isOpen && isFocused && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {plans.slice(0, MAX_VISIBLE_COUNT).map((plan) => (
            <Column key={plan.id}>
              <Text variant="label" colour="textMuted">
                {formatDate(plan.date)}
              </Text>
              <WearEntryCard entry={plan} />
            </Column>
          ))}
        </Sheet>
      )}
    </Card>
  );
}
