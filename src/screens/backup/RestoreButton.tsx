import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useRestore } from './useRestore';

export function RestoreButton(): ReactElement {
  const { startRestore, restoreDialog } = useRestore();
  return (
    <>
      <Button label="Restore a backup" variant="secondary" onPress={startRestore} />
      {restoreDialog}
    </>
  );
}
