import { useState, type ReactElement } from 'react';
import { useAppState } from '../../hooks/useAppData';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import type { BackupContents } from '../../store/backupTypes';
import { describeFailure } from './messages';
import { RestoreSheet } from './RestoreSheet';
import { useJobRunner } from './useJobRunner';
import { useShowMessage } from './useShowMessage';

const RESULT_TOASTS = {
  done: 'Wardrobe restored',
  notPicked: 'No file was opened',
  cancelled: 'Nothing was changed',
};

interface Question {
  contents: BackupContents;
  resolve: (isConfirmed: boolean) => void;
}

export function useRestore(): { startRestore: () => void; restoreDialog: ReactElement | null } {
  const restore = useAppState((state) => state.restore);
  const { runJob, progressDialog } = useJobRunner();
  const [question, setQuestion] = useState<Question | null>(null);
  const showMessage = useShowMessage();
  const showToast = useToast();

  async function confirm(contents: BackupContents): Promise<boolean> {
    const isConfirmed = await new Promise<boolean>((resolve) => setQuestion({ contents, resolve }));
    if (isConfirmed) {
      setQuestion(null);
    }
    return isConfirmed;
  }

  const startRestore = useExclusiveAction(async () => {
    const result = await runJob((options) => restore({ ...options, confirm }));
    setQuestion(null);
    if (result.status === 'failed') {
      showMessage("Couldn't restore", [describeFailure(result.error), 'Nothing was changed.']);
    } else {
      showToast(RESULT_TOASTS[result.status]);
    }
  });

  const restoreDialog = question ? (
    <RestoreSheet contents={question.contents} onAnswer={question.resolve} />
  ) : (
    progressDialog
  );
  return { startRestore, restoreDialog };
}
