import { useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance, TextInputInstance } from 'react-native';
import { Field } from '../../components/Field';
import { EditorHeader } from '../../components/headers';
import { ItemTray } from '../../components/items/ItemTray';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { resolveIds } from '../../domain/collections';
import { MAX_OUTFIT_ITEMS, MIN_OUTFIT_ITEMS } from '../../domain/limits';
import { saveOutfit } from '../../domain/outfits';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';
import { ItemPicker } from '../shared/ItemPicker';
import { PickerFormLayout } from '../shared/PickerFormLayout';
import { OccasionField } from './OccasionField';
import { useOutfitDraft } from './useOutfitDraft';

const NOTES_STYLE = { maxHeight: 140, textAlignVertical: 'top' } as const;

export function OutfitBuilderScreen({
  navigation,
  route,
}: ScreenProps<'OutfitBuilder'>): ReactElement {
  const params = route.params ?? {};
  const { input, errors, isDirty, toggleItem, changeField, validate } = useOutfitDraft(params);
  const allItems = useAppData((data) => data.items);
  const commit = useCommit();
  const exit = useDiscardGuard(isDirty);
  const formRef = useRef<ScrollViewInstance>(null);
  const nameRef = useRef<TextInputInstance>(null);
  const [isSearching, setIsSearching] = useState(false);

  const handleSave = useExclusiveAction(async () => {
    const { name: nameError, ...otherErrors } = validate();
    if (nameError) {
      formRef.current?.scrollTo({ y: 0 });
      nameRef.current?.focus();
    } else if (Object.values(otherErrors).some(Boolean)) {
      formRef.current?.scrollToEnd();
    } else if (await commit((data, context) => saveOutfit(data, input, context), 'Saved')) {
      exit(() =>
        params.outfitId
          ? navigation.goBack()
          : navigation.replace('OutfitDetail', { outfitId: input.id }),
      );
    }
  });

  return (
    <Screen
      omitsBottomInset
      header={
        <EditorHeader
          title={params.outfitId ? 'Edit outfit' : 'New outfit'}
          isSaveDisabled={input.itemIds.length < MIN_OUTFIT_ITEMS}
          onCancel={navigation.goBack}
          onSave={handleSave}
        />
      }
    >
      <PickerFormLayout
        formRef={formRef}
        isSearching={isSearching}
        picker={
          <ItemPicker
            selectedIds={input.itemIds}
            onToggle={toggleItem}
            onSearchFocusChange={setIsSearching}
          />
        }
      >
        <Field label={`In this outfit · ${input.itemIds.length} of ${MAX_OUTFIT_ITEMS}`}>
          <ItemTray
            items={resolveIds(allItems, input.itemIds)}
            emptyMessage={`Tap at least ${MIN_OUTFIT_ITEMS} items above`}
            onRemove={toggleItem}
          />
        </Field>
        <TextField
          ref={nameRef}
          label="Name"
          placeholder="Give it a name"
          value={input.name}
          error={errors.name}
          returnKeyType="done"
          onChangeText={(text) => changeField('name', text)}
        />
        <OccasionField
          name={input.occasionName}
          error={errors.occasionName}
          onChange={(text) => changeField('occasionName', text)}
        />
        <TextField
          label="Notes"
          placeholder="When and how to wear it"
          multiline
          style={NOTES_STYLE}
          value={input.notes}
          error={errors.notes}
          onChangeText={(text) => changeField('notes', text)}
        />
      </PickerFormLayout>
    </Screen>
  );
}
