import type { ReactElement } from 'react';
import { formatCount } from '../../domain/text';
import { useAppState } from '../../hooks/useAppData';
import { useShowMessage } from '../../hooks/useDialog';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useToast } from '../../hooks/useToast';
import { describeFailure, describeMissingPhotos } from './messages';
import { useJobRunner } from './useJobRunner';

export function useBackUp(): { startBackup: () => void; backupDialog: ReactElement | null } {
  const backUp = useAppState((state) => state.backUp);
  const { runJob, progressDialog } = useJobRunner();
  const showMessage = useShowMessage();
  const showToast = useToast();

  const startBackup = useExclusiveAction(async () => {
    const result = await runJob(backUp);
    if (result.status === 'done') {
      const { data, itemsMissingPhotos } = result.contents;
      const counts = `${formatCount(data.items.length, 'item')} and ${formatCount(data.outfits.length, 'outfit')}`;
      showMessage('Backup saved', [
        `${result.fileName} holds ${counts}, and Cedar has checked it. Keep a copy away from this device.`,
        describeMissingPhotos(itemsMissingPhotos),
      ]);
    } else if (result.status === 'failed') {
      showMessage("Couldn't back up", [describeFailure(result.error), 'No backup was saved.']);
    } else {
      showToast('No backup was saved');
    }
  });
  return { startBackup, backupDialog: progressDialog };
}
