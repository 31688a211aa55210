import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { useAppState } from '../../hooks/useAppData';

export function RecoveryNotice(): ReactElement | null {
  const notice = useAppState((state) => state.recoveryNotice);
  const dismissNotice = useAppState((state) => state.dismissRecoveryNotice);
  if (notice === null) {
    return null;
  }
  return (
    <Dialog title="Some data needed recovery" message={notice} onClose={dismissNotice}>
      <Button label="OK" onPress={dismissNotice} />
    </Dialog>
  );
}
