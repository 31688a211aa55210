import { useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { EditorHeader } from '../../components/headers';
import { Card, Row } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { findById, toggleValue } from '../../domain/collections';
import { addDays, countDaysBetween } from '../../domain/dates';
import { sortOccasions } from '../../domain/occasions';
import { formatCount } from '../../domain/text';
import {
  countTripDays,
  listDroppedPlans,
  saveTrip,
  validateTripDates,
  type TripInput,
} from '../../domain/trips/trips';
import { validateName } from '../../domain/validation';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useDialog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { DateField } from '../shared/DateField';
import { WeatherChips } from '../shared/WeatherChips';

const DEFAULT_DAY_COUNT = 4;

export function TripEditorScreen({ navigation, route }: ScreenProps<'TripEditor'>): ReactElement {
  const { generateId } = useServices();
  const today = useToday();
  const commit = useCommit();
  const confirm = useConfirm();
  const { trips, wears, occasions, settings } = useAppData((data) => data);
  const [trip] = useState(findById(trips, route.params?.tripId));
  const [initialForm] = useState((): TripInput => ({
    id: trip?.id ?? generateId(),
    name: trip?.name ?? '',
    startDate: trip?.startDate ?? addDays(today, 1),
    endDate: trip?.endDate ?? addDays(today, DEFAULT_DAY_COUNT),
    weather: trip?.weather ?? settings.weather,
    occasionIds: trip?.occasionIds ?? [],
  }));
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const exit = useDiscardGuard(JSON.stringify(form) !== JSON.stringify(initialForm));
  const nameError = validateName(form.name);
  const dateError = validateTripDates(form);
  const updateForm = (changes: Partial<TripInput>): void =>
    setForm((current) => ({ ...current, ...changes }));

  async function confirmDroppedPlans(): Promise<boolean> {
    const droppedCount = trip ? listDroppedPlans(wears, trip, form).length : 0;
    return (
      droppedCount === 0 ||
      confirm({
        title: 'Shorten this trip?',
        message: `${formatCount(droppedCount, 'planned outfit')} won't fit the new dates and will be removed.`,
        confirmLabel: 'Shorten trip',
        cancelLabel: 'Keep editing',
      })
    );
  }

  const handleSave = useExclusiveAction(async () => {
    setHasSubmitted(true);
    if (nameError || dateError) {
      scrollRef.current?.scrollTo({ y: 0 });
      return;
    }
    if (!(await confirmDroppedPlans())) {
      return;
    }
    if (await commit((data, context) => saveTrip(data, form, context), 'Saved')) {
      exit(() =>
        trip ? navigation.goBack() : navigation.replace('TripDetail', { tripId: form.id }),
      );
    }
  });

  return (
    <Screen
      header={
        <EditorHeader
          title={trip ? 'Edit trip' : 'New trip'}
          onCancel={navigation.goBack}
          onSave={handleSave}
        />
      }
    >
      <ScrollBody ref={scrollRef}>
        <Card $gap={16}>
          <TextField
            label="Name"
            placeholder="Where are you going?"
            value={form.name}
            error={hasSubmitted ? nameError : null}
            autoCapitalize="words"
            returnKeyType="done"
            onChangeText={(name) => updateForm({ name })}
          />
          <DateField
            label="First day"
            value={form.startDate}
            onChange={(startDate) =>
              updateForm({
                startDate,
                endDate: addDays(form.endDate, countDaysBetween(form.startDate, startDate)),
              })
            }
          />
          <DateField
            label="Last day"
            value={form.endDate}
            minimumDate={form.startDate}
            error={dateError}
            onChange={(endDate) => updateForm({ endDate })}
          />
          {!dateError && (
            <Text variant="detail" colour="textMuted" aria-live="polite">
              {formatCount(countTripDays(form), 'day')}
              {trip ? '. When you move the trip, its outfits move with it.' : ''}
            </Text>
          )}
        </Card>
        <Card $gap={16}>
          <Field label="Weather">
            <WeatherChips value={form.weather} onChange={(weather) => updateForm({ weather })} />
          </Field>
          {occasions.length > 0 && (
            <Field label="Occasions">
              <Row $wraps>
                {sortOccasions(occasions).map(({ id, name }) => (
                  <Chip
                    key={id}
                    role="checkbox"
                    label={name}
                    isSelected={form.occasionIds.includes(id)}
                    onPress={() => updateForm({ occasionIds: toggleValue(form.occasionIds, id) })}
                  />
                ))}
              </Row>
              <Text variant="detail" colour="textMuted">
                “Pack for me” takes them in turn, one a day. Choose none for everyday outfits.
              </Text>
            </Field>
          )}
        </Card>
      </ScrollBody>
    </Screen>
  );
}
