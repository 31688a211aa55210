import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { Card, Column, Fill, Row } from '../../components/layout';
import { SeasonChips } from '../../components/SeasonChips';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { DETAIL_TEXT_FIELDS, hasMoreDetails } from '../../domain/itemForm';
import { addTag, resolveLabel, type LabelField } from '../../domain/itemLabels';
import { MAX_LENGTH } from '../../domain/limits';
import { validateLength } from '../../domain/validation';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { DateField } from '../shared/DateField';
import { LabelSuggestions } from '../shared/LabelSuggestions';
import { FormTextField } from './FormTextField';
import type { ItemFormControl } from './useItemForm';

interface Props {
  control: ItemFormControl;
}

const FIELD_SUMMARY = 'Brand, size, price, seasons, tags, location';

export function MoreDetails({ control }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(() => hasMoreDetails(control.form));
  if (!isOpen && DETAIL_TEXT_FIELDS.some((field) => control.errors[field])) {
    setIsOpen(true);
  }
  return (
    <Card>
      <Disclosure
        aria-label={`More details, ${FIELD_SUMMARY}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Fill>
          <Text variant="bodyStrong">More details</Text>
          <Text variant="detail" colour="textMuted">
            {FIELD_SUMMARY}
          </Text>
        </Fill>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} colour="textMuted" />
      </Disclosure>
      {isOpen && <DetailFields control={control} />}
    </Card>
  );
}

function DetailFields({ control }: Props): ReactElement {
  const { form, update } = control;
  const { formatPrice } = useFormatters();
  const today = useToday();
  return (
    <>
      <SuggestingField label="Brand" field="brand" control={control} />
      <SuggestingField label="Size" field="size" control={control} />
      <FormTextField
        label="Price"
        field="price"
        control={control}
        placeholder={formatPrice(0)}
        inputMode="decimal"
        returnKeyType="done"
      />
      <DateField
        label="Purchase date"
        value={form.purchaseDate}
        maximumDate={today}
        onChange={(purchaseDate) => update({ purchaseDate })}
        onClear={() => update({ purchaseDate: null })}
      />
      <Field label="Seasons">
        <SeasonChips seasons={form.seasons} onChange={(seasons) => update({ seasons })} />
      </Field>
      <TagsField control={control} />
      <SuggestingField
        label="Location"
        field="location"
        placeholder="Where you keep it"
        control={control}
      />
    </>
  );
}

interface SuggestingFieldProps extends Props {
  label: string;
  field: Exclude<LabelField, 'tags'>;
  placeholder?: string;
}

function SuggestingField(props: SuggestingFieldProps): ReactElement {
  const { field, control } = props;
  return (
    <Column $gap={2}>
      <FormTextField {...props} autoCorrect={false} returnKeyType="done" />
      <LabelSuggestions
        field={field}
        query={control.form[field]}
        onSelect={(value) => control.update({ [field]: value })}
      />
    </Column>
  );
}

function TagsField({ control }: Props): ReactElement {
  const { form, update, validate } = control;
  const items = useAppData((data) => data.items);

  function addTypedTag(text: string): void {
    if (validateLength(text, MAX_LENGTH.label)) {
      validate();
    } else if (text.trim() !== '') {
      update({ tags: addTag(form.tags, resolveLabel(items, 'tags', text)), newTag: '' });
    }
  }

  return (
    <Column $gap={2}>
      <FormTextField
        label="Tags"
        field="newTag"
        control={control}
        placeholder="Add a tag"
        submitBehavior="submit"
        onSubmitEditing={() => addTypedTag(form.newTag)}
      />
      <Row $wraps>
        {form.tags.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibleName={`Remove ${tag}`}
            trailingIcon="close"
            isSelected
            onPress={() => update({ tags: form.tags.filter((other) => other !== tag) })}
          />
        ))}
      </Row>
      <LabelSuggestions
        field="tags"
        query={form.newTag}
        excludedValues={form.tags}
        onSelect={addTypedTag}
      />
    </Column>
  );
}

const Disclosure = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  min-height: ${MIN_TOUCH_SIZE}px;
`;
