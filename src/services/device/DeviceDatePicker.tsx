import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/overlays/Sheet';
import { toLocalDate, toLocalNoon } from '../../domain/dates';
import type { DatePickerProps } from '../AppServices';

/** Android has a date dialog. iOS has only an inline calendar, which goes in a sheet. */
export function DeviceDatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <Sheet title="Choose a date" onClose={props.onDismiss}>
      <InlineCalendar {...props} />
    </Sheet>
  );
}

function convertRange({ minimumDate, maximumDate }: DatePickerProps): {
  minimumDate?: Date;
  maximumDate?: Date;
} {
  return {
    minimumDate: minimumDate === undefined ? undefined : toLocalNoon(minimumDate),
    maximumDate: maximumDate === undefined ? undefined : toLocalNoon(maximumDate),
  };
}

/** The imperative API opens the dialog once; the component would reopen it on each render. */
function AndroidDialog(props: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(props.value),
      ...convertRange(props),
      onValueChange: (_event, date) => props.onSelect(toLocalDate(date)),
      onDismiss: props.onDismiss,
      onError: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

/** The calendar also reports a change of month or year, so the choice needs a confirmation. */
function InlineCalendar(props: DatePickerProps): ReactElement {
  const { colours, scheme } = useTheme();
  const [date, setDate] = useState(props.value);
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={toLocalNoon(date)}
        {...convertRange(props)}
        themeVariant={scheme}
        accentColor={colours.primary}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, selected) => setDate(toLocalDate(selected))}
      />
      <Button label="Done" onPress={() => props.onSelect(date)} />
    </>
  );
}
