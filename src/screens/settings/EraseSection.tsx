import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/overlays/Dialog';
import { RowGroup } from '../../components/RowGroup';
import { TextField } from '../../components/TextField';
import { useAppState } from '../../hooks/useAppData';
import { useWriteFeedback } from '../../hooks/useCommit';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';

const CONFIRMATION_WORD = 'ERASE';

export function EraseSection(): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = (): void => setIsDialogOpen(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="trash-outline"
          label="Erase all data"
          isDestructive
          onPress={() => setIsDialogOpen(true)}
        />
      </RowGroup>
      {isDialogOpen && (
        <Dialog
          title="Erase all data?"
          message="Every item, outfit and photo in Cedar will be deleted. This can't be undone."
          onClose={closeDialog}
        >
          <EraseForm onClose={closeDialog} />
        </Dialog>
      )}
    </>
  );
}

function EraseForm({ onClose }: { onClose: () => void }): ReactElement {
  const eraseAll = useAppState((state) => state.eraseAll);
  const reportResult = useWriteFeedback();
  const [text, setText] = useState('');

  const handleErase = useExclusiveAction(async () => {
    if (reportResult(await eraseAll(), 'All data erased')) {
      onClose();
    }
  });

  return (
    <>
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        value={text}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setText}
      />
      <Button
        label="Erase"
        variant="destructive"
        isDisabled={text.trim() !== CONFIRMATION_WORD}
        onPress={handleErase}
      />
      <Button label="Cancel" variant="secondary" onPress={onClose} />
    </>
  );
}
