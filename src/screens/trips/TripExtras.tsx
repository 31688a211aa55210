import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { TextField } from '../../components/TextField';
import type { Trip } from '../../domain/records';
import {
  addExtra,
  removeExtra,
  toggleExtraPacked,
  validateExtra,
} from '../../domain/trips/checklist';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { ChecklistRow } from './ChecklistRow';
import { useChecklistEdit } from './useChecklistEdit';

export function TripExtras({ trip }: { trip: Trip }): ReactElement {
  const navigation = useAppNavigation();
  const edit = useChecklistEdit(trip.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Section title="Extras">
      <RowGroup>
        {trip.extras.map(({ id, text, isPacked }) => (
          <ChecklistRow
            key={id}
            label={text}
            isPacked={isPacked}
            onToggle={() => void edit(toggleExtraPacked(id))}
            onRemove={() =>
              void edit(removeExtra(id), `Removed ${text}`, {
                label: 'Undo',
                onPress: () => void edit(addExtra(id, text)),
              })
            }
          />
        ))}
        <ListRow
          icon="add"
          label="Add an extra"
          hasChevron={false}
          onPress={() => setIsSheetOpen(true)}
        />
        <ListRow
          icon="shirt-outline"
          label="Add from your wardrobe"
          onPress={() => navigation.navigate('TripItems', { tripId: trip.id })}
        />
      </RowGroup>
      {isSheetOpen && (
        <Sheet title="Add an extra" onClose={() => setIsSheetOpen(false)}>
          <ExtraForm trip={trip} />
        </Sheet>
      )}
    </Section>
  );
}

/** Stays open after each extra, so that several can be typed in a row. */
function ExtraForm({ trip }: { trip: Trip }): ReactElement {
  const { generateId } = useServices();
  const edit = useChecklistEdit(trip.id);
  const [text, setText] = useState('');
  const [error, setError] = useState<string | null>(null);

  const handleSubmit = useExclusiveAction(async () => {
    const message = validateExtra(trip, text);
    setError(message);
    if (message === null && (await edit(addExtra(generateId(), text), `Added ${text.trim()}`))) {
      setText('');
    }
  });

  return (
    <Column $gap={12}>
      <TextField
        label="What to pack"
        placeholder="Charger"
        value={text}
        error={error}
        autoFocus
        submitBehavior="submit"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={() => handleSubmit()}
      />
      <Button label="Add" onPress={handleSubmit} />
    </Column>
  );
}
