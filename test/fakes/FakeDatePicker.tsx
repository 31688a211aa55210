import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/AppServices';

/** Choose a date with `fireEvent.changeText(screen.getByLabelText('Date picker'), '2027-03-01')`. */
export function FakeDatePicker({ value, onSelect }: DatePickerProps) {
  return <TextInput aria-label="Date picker" value={value} onChangeText={onSelect} />;
}
