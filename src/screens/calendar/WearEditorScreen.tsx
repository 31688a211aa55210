import { useRef, useState, type ReactElement } from 'react';
import type { ScrollViewInstance } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { EditorHeader } from '../../components/headers';
import { ItemTray } from '../../components/items/ItemTray';
import { Screen } from '../../components/Screen';
import { SegmentBar } from '../../components/SegmentBar';
import {
  getSelectedOutfitId,
  saveWearForm,
  validateWearForm,
} from '../../domain/calendar/wearForm';
import { findById, resolveIds } from '../../domain/collections';
import { formatCount, joinParts } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { ItemPicker } from '../shared/ItemPicker';
import { PickerFormLayout } from '../shared/PickerFormLayout';
import { OutfitPicker } from './OutfitPicker';
import { RecentWearNotice } from './RecentWearNotice';
import { useWearForm } from './useWearForm';
import { WearFormFields } from './WearFormFields';

const PICKER_OPTIONS = [
  { value: 'items', label: 'Items' },
  { value: 'outfits', label: 'Outfits' },
] as const;

export function WearEditorScreen({ navigation, route }: ScreenProps<'WearEditor'>): ReactElement {
  const { form, isDirty, changeForm, toggleItem, selectOutfit } = useWearForm(route.params);
  const { items, outfits } = useAppData((data) => data);
  const today = useToday();
  const commit = useCommit();
  const exit = useDiscardGuard(isDirty);
  const formRef = useRef<ScrollViewInstance>(null);
  const [newOutfitId] = useState(useServices().generateId);
  const [pickerName, setPickerName] = useState<'items' | 'outfits'>(
    form.source ? 'outfits' : 'items',
  );
  const [isSearching, setIsSearching] = useState(false);
  const [showsErrors, setShowsErrors] = useState(false);

  const errors = validateWearForm(form);
  const outfitId = getSelectedOutfitId(form);
  const isPlan = form.status === 'planned' || form.date > today;
  const newTitle = isPlan ? 'Plan an outfit' : 'Log an outfit';
  const trayParts = [findById(outfits, outfitId)?.name, formatCount(form.itemIds.length, 'item')];

  const handleSave = useExclusiveAction(async () => {
    if (Object.values(errors).some(Boolean)) {
      setShowsErrors(true);
      // The messages are laid out in the next frame.
      requestAnimationFrame(() => formRef.current?.scrollToEnd());
    } else if (
      await commit((data, context) => saveWearForm(data, form, newOutfitId, context), 'Saved')
    ) {
      exit(navigation.goBack);
    }
  });

  const picker = (
    <>
      <SegmentBar
        label="Choose from"
        options={PICKER_OPTIONS}
        value={pickerName}
        onChange={setPickerName}
      />
      {pickerName === 'items' && (
        <ItemPicker
          selectedIds={form.itemIds}
          onToggle={toggleItem}
          onSearchFocusChange={setIsSearching}
        />
      )}
      {pickerName === 'outfits' && (
        <OutfitPicker
          selectedId={outfitId}
          onSelect={selectOutfit}
          onSearchFocusChange={setIsSearching}
        />
      )}
    </>
  );

  return (
    <Screen
      omitsBottomInset
      header={
        <EditorHeader
          title={route.params.entryId ? `Edit ${isPlan ? 'plan' : 'wear'}` : newTitle}
          isSaveDisabled={form.itemIds.length === 0}
          onCancel={navigation.goBack}
          onSave={handleSave}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon="shirt-outline"
          title="No clothes yet"
          message="Add an item, then log the days that you wear it."
        >
          <Button label="Add your first item" onPress={() => navigation.navigate('ItemEditor')} />
        </EmptyState>
      ) : (
        <PickerFormLayout picker={picker} isSearching={isSearching} formRef={formRef}>
          <Field
            label={form.itemIds.length === 0 ? 'Nothing chosen yet' : joinParts(trayParts, ' · ')}
          >
            <ItemTray
              items={resolveIds(items, form.itemIds)}
              emptyMessage={`Tap what you ${isPlan ? 'will wear' : 'wore'}, or choose a saved outfit`}
              onRemove={toggleItem}
            />
          </Field>
          {isPlan && <RecentWearNotice selection={{ itemIds: form.itemIds, outfitId }} />}
          <WearFormFields form={form} errors={showsErrors ? errors : null} onChange={changeForm} />
        </PickerFormLayout>
      )}
    </Screen>
  );
}
