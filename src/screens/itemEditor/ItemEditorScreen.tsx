import { useState, type ReactElement } from 'react';
import { Deferred } from '../../components/Deferred';
import { EditorHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { findById } from '../../domain/collections';
import { createItemForm, saveItemForm } from '../../domain/itemForm';
import { useAppData } from '../../hooks/useAppData';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routes';
import { useCommitWithPhotos } from '../shared/itemEntry/useCommitWithPhotos';
import { useInitialCategoryId } from '../shared/itemEntry/useInitialCategoryId';
import { BasicFields } from './BasicFields';
import { MoreDetails } from './MoreDetails';
import { PhotoSection } from './PhotoSection';
import { useItemForm } from './useItemForm';
import { usePhotoJobs } from './usePhotoJobs';
import { usePhotoSources } from './usePhotoSources';

const CONTENT_STYLE = { gap: 12 };

export function ItemEditorScreen({ navigation, route }: ScreenProps<'ItemEditor'>): ReactElement {
  const { recoveredForm, pendingUris, itemId = recoveredForm?.id } = route.params ?? {};
  const { generateId } = useServices();
  const items = useAppData((data) => data.items);
  const [item] = useState(() => findById(items, itemId));
  const categoryId = useInitialCategoryId(route.params?.categoryId);
  const control = useItemForm(
    () => createItemForm(item ?? { id: itemId ?? generateId(), categoryId }),
    recoveredForm,
  );
  const jobs = usePhotoJobs(control.store);
  const sources = usePhotoSources(control.store, jobs, pendingUris);
  const commitWithPhotos = useCommitWithPhotos();
  const exit = useDiscardGuard(control.isDirty || jobs.stage === 'importing');

  const handleSave = useExclusiveAction(async () => {
    if (!(await jobs.waitUntilSavable()) || !control.validate()) {
      return;
    }
    const form = control.store.getState();
    const isSaved = await commitWithPhotos(
      [form.photo],
      ([photo]) =>
        (data, context) =>
          saveItemForm(data, { ...form, photo }, context),
      'Saved',
    );
    if (isSaved) {
      exit(navigation.goBack);
    }
  });

  const openBatchImport = (): void =>
    navigation.replace('BatchImport', { categoryId: control.form.categoryId });

  return (
    <Screen
      header={
        <EditorHeader
          title={item ? 'Edit item' : 'New item'}
          onCancel={navigation.goBack}
          onSave={handleSave}
        />
      }
    >
      <ScrollBody contentContainerStyle={CONTENT_STYLE}>
        <PhotoSection
          control={control}
          jobs={jobs}
          sources={sources}
          onAddSeveral={item ? undefined : openBatchImport}
        />
        <BasicFields control={control} />
        <Deferred>
          <MoreDetails control={control} />
        </Deferred>
      </ScrollBody>
    </Screen>
  );
}
