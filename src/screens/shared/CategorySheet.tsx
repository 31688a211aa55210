import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { GarmentIllustration } from '../../components/garments/GarmentIllustration';
import { Sheet } from '../../components/overlays/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { saveCategory } from '../../domain/categories';
import {
  GARMENT_ICONS,
  GARMENTS,
  guessIcon,
  type GarmentIcon,
  type GarmentRole,
} from '../../domain/garments';
import type { Category } from '../../domain/records';
import { validateLabel } from '../../domain/validation';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { RADIUS } from '../../theme/tokens';

interface Props {
  /** Omit it to create a category. */
  category?: Category;
  onSaved?: (categoryId: string) => void;
  onClose: () => void;
}

const ROLE_HINTS: Record<GarmentRole, string> = {
  top: 'Worn as a top in outfit ideas',
  bottom: 'Worn as a bottom in outfit ideas',
  onePiece: 'Worn as a one-piece in outfit ideas',
  outerwear: 'Worn as an outer layer in outfit ideas',
  footwear: 'Worn as shoes in outfit ideas',
  accessory: 'Worn as an accessory in outfit ideas',
  other: 'Left out of outfit ideas',
};

/** Creates a category, or changes its name and icon. */
export function CategorySheet(props: Props): ReactElement {
  return (
    <Sheet title={props.category ? 'Edit category' : 'New category'} onClose={props.onClose}>
      <CategoryForm {...props} />
    </Sheet>
  );
}

function CategoryForm({ category, onSaved, onClose }: Props): ReactElement {
  const { generateId } = useServices();
  const commit = useCommit();
  const categories = useAppData((data) => data.categories);
  const [id] = useState(() => category?.id ?? generateId());
  const [name, setName] = useState(category?.name ?? '');
  const [chosenIcon, setChosenIcon] = useState<GarmentIcon | undefined>(category?.icon);
  const [error, setError] = useState<string | null>(null);
  const icon = chosenIcon ?? guessIcon(name);

  const handleSave = useExclusiveAction(async () => {
    const otherNames = categories.filter((other) => other.id !== id).map((other) => other.name);
    const nameError = validateLabel(name, otherNames);
    setError(nameError);
    if (nameError) {
      return;
    }
    if (await commit((data, context) => saveCategory(data, { id, name, icon }, context), 'Saved')) {
      onSaved?.(id);
      onClose();
    }
  });

  return (
    <>
      <TextField
        label="Category name"
        value={name}
        error={error}
        autoFocus={!category}
        returnKeyType="done"
        onChangeText={(text) => {
          setName(text);
          setError(null);
        }}
        onSubmitEditing={() => handleSave()}
      />
      <Field label="Icon">
        <IconGrid role="radiogroup" aria-label="Icon">
          {GARMENT_ICONS.map((option) => (
            <IconOption
              key={option}
              role="radio"
              aria-label={GARMENTS[option].label}
              aria-checked={option === icon}
              onPress={() => setChosenIcon(option)}
              $isSelected={option === icon}
            >
              <GarmentIllustration icon={option} colour={null} />
            </IconOption>
          ))}
        </IconGrid>
        <Text variant="detail" colour="textMuted">
          {ROLE_HINTS[GARMENTS[icon].role]}
        </Text>
      </Field>
      <Button label={category ? 'Save' : 'Add category'} onPress={handleSave} />
    </>
  );
}

const IconGrid = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-between;
  row-gap: 8px;
`;

const IconOption = styled(Touchable)<{ $isSelected: boolean }>`
  width: 18%;
  height: 56px;
  padding: 7px;
  border: 2px solid
    ${({ theme, $isSelected }) => ($isSelected ? theme.colours.primary : 'transparent')};
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme, $isSelected }) =>
    theme.colours[$isSelected ? 'photoBackground' : 'surfaceMuted']};
`;
