import { useState, type ReactElement } from 'react';
import { IconButton } from '../IconButton';
import { ActionSheet, type SheetAction } from './ActionSheet';

interface Props {
  /** The title of the menu. */
  title: string;
  /** False omits an action. */
  actions: (SheetAction | false)[];
}

export function MoreActionsButton({ title, actions }: Props): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title={title}
          actions={actions.filter((action) => action !== false)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
