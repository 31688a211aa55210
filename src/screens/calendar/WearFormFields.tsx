import { useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Chip } from '../../components/Chip';
import { Row } from '../../components/layout';
import { TextField } from '../../components/TextField';
import {
  canSaveAsOutfit,
  getNewOutfitName,
  type WearForm,
  type WearFormErrors,
} from '../../domain/calendar/wearForm';
import { getYear } from '../../domain/calendar/months';
import { findById } from '../../domain/collections';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { WearFormChanges } from './useWearForm';

interface Props {
  form: WearForm;
  errors: WearFormErrors | null;
  onChange: (changes: WearFormChanges) => void;
}

const NOTE_STYLE = { minHeight: 68, maxHeight: 110, textAlignVertical: 'top' } as const;

/** The date, and the optional fields behind chips. The date of a trip's day is fixed. */
export function WearFormFields({ form, errors, onChange }: Props): ReactElement {
  const { DatePicker } = useServices();
  const today = useToday();
  const { formatDate } = useFormatters();
  const tripName = useAppData((data) => findById(data.trips, form.tripId)?.name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [hadNote] = useState(form.note !== '');
  const [hasAddedNote, setHasAddedNote] = useState(false);
  const showsNote = hadNote || hasAddedNote;
  const newOutfitName = getNewOutfitName(form);
  const dateStyle = getYear(form.date) === getYear(today) ? 'weekdayShort' : 'full';
  const dateText = form.date === today ? 'Today' : formatDate(form.date, dateStyle);

  function selectDate(date: string): void {
    setIsPickerOpen(false);
    onChange({ date });
  }

  return (
    <>
      <Row $wraps>
        {tripName ? (
          <Badge label={`${dateText} · ${tripName}`} icon="airplane" colour="accent" />
        ) : (
          <Chip
            label={dateText}
            accessibleName={`Date, ${dateText}`}
            icon="calendar-outline"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        {!showsNote && (
          <Chip
            label="Note"
            accessibleName="Add note"
            icon="add"
            onPress={() => setHasAddedNote(true)}
          />
        )}
        {canSaveAsOutfit(form) && (
          <Chip
            role="checkbox"
            label="Save as outfit"
            icon="bookmark-outline"
            isSelected={newOutfitName !== null}
            onPress={() => onChange({ newOutfitName: newOutfitName === null ? '' : null })}
          />
        )}
      </Row>
      {newOutfitName !== null && (
        <TextField
          label="Outfit name"
          value={newOutfitName}
          error={errors?.newOutfitName}
          autoFocus
          returnKeyType="done"
          onChangeText={(text) => onChange({ newOutfitName: text })}
        />
      )}
      {showsNote && (
        <TextField
          label="Note"
          placeholder="Where you went, how it felt"
          multiline
          autoFocus={hasAddedNote}
          style={NOTE_STYLE}
          value={form.note}
          error={errors?.note}
          onChangeText={(note) => onChange({ note })}
        />
      )}
      {isPickerOpen && (
        <DatePicker
          value={form.date}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
