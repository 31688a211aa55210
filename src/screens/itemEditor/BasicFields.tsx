import type { ReactElement } from 'react';
import { Field } from '../../components/Field';
import { Card, Row } from '../../components/layout';
import { resolveFormName } from '../../domain/itemForm';
import { resolveColour } from '../../domain/itemSuggestions';
import { useAppData } from '../../hooks/useAppData';
import { CategoryChips } from '../shared/itemEntry/CategoryChips';
import { ColourSwatches } from '../shared/itemEntry/ColourSwatches';
import { FormTextField } from './FormTextField';
import type { ItemFormControl } from './useItemForm';

export function BasicFields({ control }: { control: ItemFormControl }): ReactElement {
  const { form, update } = control;
  const categories = useAppData((data) => data.categories);
  const name = resolveFormName(form, categories);
  const colour = resolveColour(form);
  // A focused blank field counts as typed, so that no suggestion appears under the cursor.
  return (
    <>
      <Card>
        <FormTextField
          label="Name"
          field="name"
          control={control}
          value={name}
          placeholder="Give it a name"
          returnKeyType="done"
          selectTextOnFocus={form.name === null}
          onFocus={() => name === '' && update({ name: '' })}
          onBlur={() => name === '' && update({ name: null })}
        />
        <Field label="Category">
          <Row $wraps>
            <CategoryChips
              categoryId={form.categoryId}
              onChange={(categoryId) => update({ categoryId })}
            />
          </Row>
        </Field>
      </Card>
      <Card>
        <FormTextField
          label="Colour"
          field="colour"
          control={control}
          value={colour}
          placeholder="Pick or type one"
          returnKeyType="done"
          selectTextOnFocus={form.colour === null}
        />
        <ColourSwatches item={form} onChange={(swatch) => update({ colour: swatch })} />
        <FormTextField
          label="Notes"
          field="notes"
          control={control}
          placeholder="Fit, fabric, care"
          multiline
        />
      </Card>
    </>
  );
}
