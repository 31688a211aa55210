import { Fragment, type ReactElement } from 'react';
import Sortable from 'react-native-sortables';
import styled from 'styled-components/native';
import { CategoryIcon } from '../../components/CategoryIcon';
import { Icon } from '../../components/Icon';
import {
  deleteCategory,
  groupItemsByCategory,
  validateCategoryDeletion,
} from '../../domain/categories';
import type { Category } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useAppData } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useConfirm, useShowMessage } from '../../hooks/useDialog';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import { ManagedRow } from './ManagedRow';

interface Props {
  category: Category;
  /** Set only inside a `Sortable.Grid`. */
  isDraggable: boolean;
  onEdit: () => void;
  /** A `step` of -1 is up, and 1 is down. */
  onMove: (step: 1 | -1) => void;
}

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

export function CategoryRow({ category, isDraggable, onEdit, onMove }: Props): ReactElement {
  const { id, name, icon } = category;
  const Handle = isDraggable ? Sortable.Handle : Fragment;
  const itemCount = useAppData((data) => groupItemsByCategory(data.items).get(id)?.length ?? 0);
  const deletionError = useAppData((data) => validateCategoryDeletion(data, id));
  const commit = useCommit();
  const confirm = useConfirm();
  const showMessage = useShowMessage();

  async function handleDelete(): Promise<void> {
    if (deletionError) {
      showMessage(`Can't delete “${name}”`, [deletionError]);
    } else if (await confirm({ title: `Delete “${name}”?`, confirmLabel: 'Delete' })) {
      await commit((data) => deleteCategory(data, id), 'Deleted');
    }
  }

  return (
    <ManagedRow
      name={name}
      usage={formatCount(itemCount, 'item')}
      onEdit={onEdit}
      onDelete={() => void handleDelete()}
      leading={
        <>
          <Handle>
            <DragHandle
              accessible
              role="img"
              aria-label={`Reorder ${name}`}
              accessibilityActions={MOVE_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
              }
            >
              <Icon name="reorder-two-outline" size={22} colour="textMuted" />
            </DragHandle>
          </Handle>
          <CategoryIcon icon={icon} />
        </>
      }
    />
  );
}

const DragHandle = styled.View`
  width: ${MIN_TOUCH_SIZE}px;
  height: ${MIN_TOUCH_SIZE}px;
  align-items: center;
  justify-content: center;
`;
