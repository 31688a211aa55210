import { useState, type ReactElement } from 'react';
import { useAppState } from '../../hooks/useAppData';
import { useShowMessage } from '../../hooks/useDialog';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import type { BackupContents } from '../../store/backupTypes';
import { describeFailure } from './messages';
import { RestoreSheet } from './RestoreSheet';
import { useJobRunner } from './useJobRunner';

const RESULT_TOASTS = {
  done: 'Wardrobe restored',
  notPicked: 'No file was opened',
  cancelled: 'Nothing was changed',
};

interface PendingConfirmation {
  contents: BackupContents;
  resolve: (isConfirmed: boolean) => void;
}

export function useRestore(): { startRestore: () => void; restoreDialog: ReactElement | null } {
  const restore = useAppState((state) => state.restore);
  const { runJob, progressDialog } = useJobRunner();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const showMessage = useShowMessage();
  const showToast = useToast();

  async function confirm(contents: BackupContents): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) =>
      setConfirmation({ contents, resolve }),
    );
    if (isConfirmed) {
      setConfirmation(null);
    }
    return isConfirmed;
  }

  const startRestore = useExclusiveAction(async () => {
    const result = await runJob((options) => restore({ ...options, confirm }));
    setConfirmation(null);
    if (result.status === 'failed') {
      showMessage("Couldn't restore", [describeFailure(result.error), 'Nothing was changed.']);
    } else {
      showToast(RESULT_TOASTS[result.status]);
    }
  });

  const restoreDialog = confirmation ? (
    <RestoreSheet contents={confirmation.contents} onAnswer={confirmation.resolve} />
  ) : (
    progressDialog
  );
  return { startRestore, restoreDialog };
}
