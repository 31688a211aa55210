import { useMemo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { updateSettings } from '../../domain/appData';
import { getBackupReminder } from '../../domain/backupReminder';
import { useAppData, useAppState } from '../../hooks/useAppData';
import { useCommit } from '../../hooks/useCommit';
import { useToday } from '../../hooks/useToday';
import { useBackUp } from './useBackUp';

export function BackupReminder(): ReactElement | null {
  const data = useAppData((current) => current);
  const hasRecoveryNotice = useAppState((state) => state.recoveryNotice !== null);
  const today = useToday();
  const commit = useCommit();
  const { startBackup, backupDialog } = useBackUp();
  const reminder = useMemo(() => getBackupReminder(data, today), [data, today]);
  if (!reminder || hasRecoveryNotice) {
    return null;
  }

  const message =
    reminder.reason === 'newItems'
      ? `${reminder.itemCount} new items aren't in a backup yet.`
      : "A month of changes isn't in a backup yet.";
  const dismissReminder = (): void =>
    void commit((current, { now }) => updateSettings(current, { backupReminderDismissedAt: now }));
  return (
    <Frame>
      <Notice icon="shield-checkmark-outline" message={message} onDismiss={dismissReminder}>
        <Button label="Back up now" variant="secondary" isCompact onPress={startBackup} />
      </Notice>
      {backupDialog}
    </Frame>
  );
}

const Frame = styled.View`
  margin: 0 4px 12px;
`;
