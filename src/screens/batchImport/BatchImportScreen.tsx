import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { EditorHeader, StackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { TileList } from '../../components/TileList';
import {
  isReady,
  isWaiting,
  MAX_BATCH_SIZE,
  saveBatchEntries,
  validateBatchEntry,
  type BatchEntry,
} from '../../domain/batchEntries';
import { findById } from '../../domain/collections';
import { formatCount } from '../../domain/text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import type { ScreenProps } from '../../navigation/routes';
import { PhotoNotice } from '../shared/itemEntry/PhotoNotice';
import { useCommitWithPhotos } from '../shared/itemEntry/useCommitWithPhotos';
import { useInitialCategoryId } from '../shared/itemEntry/useInitialCategoryId';
import { BatchFooter } from './BatchFooter';
import { BatchSummary } from './BatchSummary';
import { EntrySheet } from './EntrySheet';
import { EntryTile } from './EntryTile';
import { useBatch } from './useBatch';

export function BatchImportScreen({ navigation, route }: ScreenProps<'BatchImport'>): ReactElement {
  const { categoryId, recoveredEntries, pendingUris } = route.params ?? {};
  const batch = useBatch(useInitialCategoryId(categoryId), recoveredEntries, pendingUris);
  const { entries } = batch;
  const commitWithPhotos = useCommitWithPhotos();
  const exit = useDiscardGuard(entries.length > 0);
  const [openEntryId, setOpenEntryId] = useState<string | null>(null);
  const openEntry = findById(entries, openEntryId);
  const isOpenEntry = (entry: BatchEntry): boolean => entry.id === openEntryId;
  const readyEntries = entries.filter(isReady);

  const handleSave = useExclusiveAction(async () => {
    const invalidEntry = readyEntries.find((entry) =>
      Object.values(validateBatchEntry(entry)).some(Boolean),
    );
    if (invalidEntry) {
      setOpenEntryId(invalidEntry.id);
      return;
    }
    const isSaved = await commitWithPhotos(
      readyEntries.map(({ photo }) => photo),
      (photos) => (data, context) => {
        const savedEntries = readyEntries.map((entry, index) => ({
          ...entry,
          photo: photos[index],
        }));
        return saveBatchEntries(data, savedEntries, context);
      },
      `Saved ${formatCount(readyEntries.length, 'item')}`,
    );
    if (isSaved) {
      exit(navigation.goBack);
    }
  });

  if (entries.length === 0) {
    return (
      <Screen header={<StackHeader title="Add several" isCancel onBack={navigation.goBack} />}>
        <EmptyState
          icon="images-outline"
          title={`Up to ${MAX_BATCH_SIZE} at once`}
          message="One piece in each photo, on a plain background. Cedar cuts each one out and fills in its colour and name."
        >
          <Button
            label="Choose from gallery"
            icon="images-outline"
            onPress={batch.chooseFromGallery}
          />
          <Button
            label="Take photos"
            icon="camera-outline"
            variant="secondary"
            onPress={batch.takePhotos}
          />
          {batch.problem && (
            <PhotoNotice problem={batch.problem} onDismiss={batch.dismissProblem} />
          )}
        </EmptyState>
      </Screen>
    );
  }

  const usableCount = readyEntries.length + entries.filter(isWaiting).length;
  return (
    <Screen
      header={
        <EditorHeader
          title={`Add ${formatCount(usableCount, 'item')}`}
          isSaveDisabled={readyEntries.length === 0 || entries.some(isWaiting)}
          onCancel={navigation.goBack}
          onSave={handleSave}
        />
      }
      footer={<BatchFooter batch={batch} />}
    >
      <TileList
        records={entries}
        layout="grid"
        header={<BatchSummary batch={batch} />}
        bottomPadding={12}
        renderTile={(entry) => (
          <EntryTile entry={entry} position={entries.indexOf(entry) + 1} onPress={setOpenEntryId} />
        )}
      />
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          onChange={(changes) => batch.updateEntries(isOpenEntry, changes)}
          onRemove={() => batch.removeEntries(isOpenEntry)}
          onClose={() => setOpenEntryId(null)}
        />
      )}
    </Screen>
  );
}
