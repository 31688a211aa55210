import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { Breakdown, BreakdownField } from '../../domain/insights/breakdowns';
import { formatCount } from '../../domain/text';
import { useOpenItemList } from '../../hooks/useOpenItemList';
import { BarRow } from './BarRow';
import { CardHint, InsightCard } from './InsightCard';
import { OmittedItemsLink } from './OmittedItemsLink';

const FIELD_OPTIONS = [
  { value: 'category', label: 'Category' },
  { value: 'colour', label: 'Colour' },
  { value: 'brand', label: 'Brand' },
] as const;

const INITIAL_ROW_COUNT = 6;
const ROW_COUNT_STEP = 20;

interface Props {
  breakdowns: Record<BreakdownField, Breakdown>;
}

export function BreakdownCard({ breakdowns }: Props): ReactElement {
  const openItemList = useOpenItemList();
  const [field, setField] = useState<BreakdownField>('category');
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const { rows, missingItems } = breakdowns[field];
  const hiddenCount = rows.length - rowCount;

  function selectField(nextField: BreakdownField): void {
    setField(nextField);
    setRowCount(INITIAL_ROW_COUNT);
  }

  return (
    <InsightCard icon="shirt-outline" title="What you own">
      <SegmentedControl
        label="Break down by"
        options={FIELD_OPTIONS}
        value={field}
        onChange={selectField}
      />
      {rows.length === 0 ? (
        <CardHint>{`Give your items a ${field} to see which you own most of.`}</CardHint>
      ) : (
        <View>
          {rows.slice(0, rowCount).map(({ label, items, wornCount, colourValue }) => (
            <BarRow
              key={label}
              label={label}
              valueText={formatCount(items.length, 'item')}
              detail={`${wornCount} worn`}
              fraction={items.length / rows[0].items.length}
              colourValue={colourValue}
              onPress={() => openItemList(label, items)}
            />
          ))}
          {hiddenCount > 0 && (
            <Button
              label={`Show ${Math.min(hiddenCount, ROW_COUNT_STEP)} more`}
              variant="text"
              isCompact
              onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
            />
          )}
        </View>
      )}
      <OmittedItemsLink items={missingItems} fieldName={field} />
    </InsightCard>
  );
}
