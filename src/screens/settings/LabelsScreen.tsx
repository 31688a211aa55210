import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/headers';
import { Screen } from '../../components/Screen';
import { TILE_MARGIN } from '../../components/tileFrames';
import { TileList } from '../../components/TileList';
import { formatCount } from '../../domain/text';
import { validateLabel } from '../../domain/validation';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm } from '../../hooks/useDialog';
import type { ScreenProps } from '../../navigation/routes';
import { TextPrompt } from '../shared/TextPrompt';
import { LABEL_KINDS, type ManagedLabel } from './labelKinds';
import { ManagedRow } from './ManagedRow';

/** Renames and deletes occasions, tags or locations. */
export function LabelsScreen({ navigation, route }: ScreenProps<'Labels'>): ReactElement {
  const kind = LABEL_KINDS[route.params.kind];
  const appData = useAppData((data) => data);
  const labels = useMemo(() => kind.listLabels(appData), [kind, appData]);
  const commit = useCommit();
  const confirm = useConfirm();
  const [renamedLabel, setRenamedLabel] = useState<ManagedLabel | null>(null);
  const otherNames = labels.filter(({ id }) => id !== renamedLabel?.id).map(({ name }) => name);

  async function handleDelete({ id, name, usageCount }: ManagedLabel): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${name}”?`,
      message: `It will be removed from ${formatCount(usageCount, kind.recordNoun)}. Nothing else is deleted.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await commit(kind.createDeletion(id), 'Deleted');
    }
  }

  return (
    <Screen header={<StackHeader title={kind.title} onBack={navigation.goBack} />}>
      {labels.length === 0 ? (
        <EmptyState
          icon={kind.icon}
          title={`No ${kind.title.toLowerCase()} yet`}
          message={kind.emptyMessage}
        />
      ) : (
        <TileList
          records={labels}
          layout="cards"
          renderTile={(label) => (
            <Entry>
              <ManagedRow
                name={label.name}
                usage={formatCount(label.usageCount, kind.recordNoun)}
                onEdit={() => setRenamedLabel(label)}
                onDelete={() => void handleDelete(label)}
              />
            </Entry>
          )}
        />
      )}
      {renamedLabel && (
        <TextPrompt
          title="Rename"
          label="Name"
          initialText={renamedLabel.name}
          validate={(name) => validateLabel(name, otherNames)}
          onSubmit={(name) => commit(kind.createRename(renamedLabel.id, name), 'Saved')}
          onClose={() => setRenamedLabel(null)}
        />
      )}
    </Screen>
  );
}

const Entry = styled.View`
  margin: 0 ${TILE_MARGIN}px 8px;
`;
