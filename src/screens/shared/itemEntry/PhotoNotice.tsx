import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { MAX_BATCH_SIZE } from '../../../domain/batchEntries';
import { WRITE_FAILURE_MESSAGE } from '../../../hooks/useCommit';
import { useServices } from '../../../hooks/useServices';

const MESSAGES = {
  denied: 'Photo access is off — you can still save without a photo',
  pickerFailed: "Couldn't get that photo. Try again, or choose another.",
  clipboardEmpty: 'Nothing to paste. Copy a picture first, and allow pasting if asked.',
  unreadable: "That photo couldn't be read. Choose another.",
  writeFailed: WRITE_FAILURE_MESSAGE,
  doubtfulCutout: 'The cut-out may need a touch-up, so the original is selected.',
  emptyCutout: "Couldn't find the garment. Use Touch up to mark it.",
  batchFull: `You can add up to ${MAX_BATCH_SIZE} photos at a time. Save these, then add more.`,
};

export type PhotoProblem = keyof typeof MESSAGES;

interface Props {
  problem: PhotoProblem;
  onDismiss: () => void;
}

export function PhotoNotice({ problem, onDismiss }: Props): ReactElement {
  const { openSystemSettings } = useServices();
  return (
    <Notice
      icon="alert-circle-outline"
      colour="warning"
      message={MESSAGES[problem]}
      onDismiss={onDismiss}
    >
      {problem === 'denied' && (
        <Button
          label="Open settings"
          variant="secondary"
          isCompact
          onPress={() => void openSystemSettings()}
        />
      )}
    </Notice>
  );
}
