import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { getFirstDate, getYear, listYearMonths } from '../../domain/calendar/months';
import { useFormatters } from '../../hooks/useFormatters';

interface Props {
  month: string;
  onSelect: (month: string) => void;
  onClose: () => void;
}

const OPTION_STYLE = { width: '33.3%', padding: 4 } as const;

export function MonthPickerSheet({ month, onSelect, onClose }: Props): ReactElement {
  const { formatDate } = useFormatters();
  const [year, setYear] = useState(getYear(month));
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      <Stepper unit="year" onStep={(step) => setYear((current) => current + step)}>
        <Text variant="section" aria-live="polite">
          {year}
        </Text>
      </Stepper>
      <Row $gap={0} $wraps>
        {listYearMonths(year).map((option) => (
          <View key={option} style={OPTION_STYLE}>
            <Chip
              role="radio"
              label={formatDate(getFirstDate(option), 'month')}
              accessibleName={formatDate(getFirstDate(option), 'monthYearShort')}
              isSelected={option === month}
              onPress={() => onSelect(option)}
            />
          </View>
        ))}
      </Row>
    </Sheet>
  );
}
