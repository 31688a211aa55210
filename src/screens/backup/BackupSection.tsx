import type { ReactElement } from 'react';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useAppData } from '../../hooks/useAppData';
import { useFormatters } from '../../hooks/useFormatters';
import { useBackUp } from './useBackUp';
import { useRestore } from './useRestore';

export function BackupSection(): ReactElement {
  const lastBackupAt = useAppData((data) => data.settings.lastBackupAt);
  const { formatTimestamp } = useFormatters();
  const { startBackup, backupDialog } = useBackUp();
  const { startRestore, restoreDialog } = useRestore();
  return (
    <Section title="Backup">
      <RowGroup>
        <ListRow
          icon="download-outline"
          label="Back up"
          detail={lastBackupAt ? `Last backup: ${formatTimestamp(lastBackupAt)}` : 'No backup yet'}
          onPress={startBackup}
        />
        <ListRow
          icon="folder-open-outline"
          label="Restore"
          detail="From a backup file"
          onPress={startRestore}
        />
      </RowGroup>
      {backupDialog}
      {restoreDialog}
    </Section>
  );
}
