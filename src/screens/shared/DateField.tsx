import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Field, fieldBoxStyle } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';

interface Props {
  label: string;
  /** A local YYYY-MM-DD date. */
  value: string | null;
  onChange: (date: string) => void;
  /** When set, a chosen date can be removed. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
  error?: string | null;
}

/** Opens the platform's date picker. */
export function DateField({
  label,
  value,
  onChange,
  onClear,
  error,
  ...range
}: Props): ReactElement {
  const { DatePicker } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const text = value === null ? 'Choose a date' : formatDate(value);
  return (
    <Field label={label} error={error}>
      <Row>
        <Box
          aria-label={`${label}, ${text}`}
          onPress={() => setIsPickerOpen(true)}
          $hasError={Boolean(error)}
        >
          <Text colour={value === null ? 'textMuted' : 'textPrimary'}>{text}</Text>
          <Icon name="calendar-outline" size={18} colour="textMuted" />
        </Box>
        {onClear && value !== null && (
          <IconButton icon="close" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />
        )}
      </Row>
      {isPickerOpen && (
        <DatePicker
          {...range}
          value={value ?? range.minimumDate ?? today}
          onDismiss={() => setIsPickerOpen(false)}
          onSelect={(date) => {
            setIsPickerOpen(false);
            onChange(date);
          }}
        />
      )}
    </Field>
  );
}

const Box = styled(Touchable)<{ $hasError: boolean }>`
  ${fieldBoxStyle}
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
`;
