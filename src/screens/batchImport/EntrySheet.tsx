import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { ItemThumbnail } from '../../components/items/ItemThumbnail';
import { Column, Fill, Row } from '../../components/layout';
import { Sheet } from '../../components/overlays/Sheet';
import { TextField } from '../../components/TextField';
import { validateBatchEntry, type BatchEntry } from '../../domain/batchEntries';
import { selectCutout } from '../../domain/itemPhoto';
import { resolveColour, suggestName } from '../../domain/itemSuggestions';
import { useAppData } from '../../hooks/useAppData';
import { CategoryChips } from '../shared/itemEntry/CategoryChips';
import { ColourSwatches } from '../shared/itemEntry/ColourSwatches';
import { CutoutSwitch } from '../shared/itemEntry/CutoutSwitch';

interface Props {
  entry: BatchEntry;
  onChange: (changes: Partial<BatchEntry>) => void;
  onRemove: () => void;
  onClose: () => void;
}

/** Edits one entry. Each change applies at once. */
export function EntrySheet(props: Props): ReactElement {
  return (
    <Sheet
      title="Edit item"
      onClose={props.onClose}
      footer={<Button label="Done" onPress={props.onClose} />}
    >
      <EntryFields {...props} />
    </Sheet>
  );
}

function EntryFields({ entry: initialEntry, onChange, onRemove }: Props): ReactElement {
  const categories = useAppData((data) => data.categories);
  // Props reach a portal one commit late, which would move the cursor.
  const [entry, setEntry] = useState(initialEntry);
  const errors = validateBatchEntry(entry);
  const colour = resolveColour(entry);
  const suggestedName = suggestName(entry, categories);

  function updateEntry(changes: Partial<BatchEntry>): void {
    setEntry({ ...entry, ...changes });
    onChange(changes);
  }

  return (
    <>
      <Row $gap={12}>
        <ItemThumbnail item={{ ...entry.photo, categoryId: entry.categoryId, colour }} size={112} />
        <Fill>
          <Column>
            {entry.photo.cutout && (
              <CutoutSwitch
                photo={entry.photo}
                onChange={(isSelected) =>
                  updateEntry({ photo: selectCutout(entry.photo, isSelected) })
                }
              />
            )}
            <Button
              label="Remove"
              icon="trash-outline"
              variant="text"
              isCompact
              onPress={onRemove}
            />
          </Column>
        </Fill>
      </Row>
      <Field label="Category">
        <Row $wraps>
          <CategoryChips
            categoryId={entry.categoryId}
            onChange={(categoryId) => updateEntry({ categoryId })}
          />
        </Row>
      </Field>
      <TextField
        label="Name"
        value={entry.name ?? suggestedName}
        placeholder={suggestedName}
        error={errors.name}
        returnKeyType="done"
        selectTextOnFocus={entry.name === null}
        onChangeText={(name) => updateEntry({ name })}
      />
      <Column>
        <TextField
          label="Colour"
          value={colour}
          error={errors.colour}
          returnKeyType="done"
          selectTextOnFocus={entry.colour === null}
          onChangeText={(text) => updateEntry({ colour: text })}
        />
        <ColourSwatches item={entry} onChange={(swatch) => updateEntry({ colour: swatch })} />
      </Column>
    </>
  );
}
