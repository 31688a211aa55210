import { useCallback } from 'react';
import { joinParts } from '../domain/text';
import type { DialogRequest } from './feedbackStore';
import { useAppEnvironment } from './useServices';

/** The returned function resolves to the label of the choice, or null when it is dismissed. */
export function useDialog(): (request: DialogRequest) => Promise<string | null> {
  const { feedback } = useAppEnvironment();
  return useCallback(
    (request) =>
      new Promise((resolve) => {
        feedback.getState().dialog?.resolve(null);
        feedback.setState({ dialog: { ...request, resolve } });
      }),
    [feedback],
  );
}

interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirm(): (request: ConfirmRequest) => Promise<boolean> {
  const showDialog = useDialog();
  return useCallback(
    async ({ title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive = true }) => {
      const choice = await showDialog({
        title,
        message,
        choices: [
          { label: confirmLabel, variant: isDestructive ? 'destructive' : 'primary' },
          { label: cancelLabel, variant: 'secondary' },
        ],
      });
      return choice === confirmLabel;
    },
    [showDialog],
  );
}

/** The returned function shows `paragraphs` with an OK button, even if the caller then unmounts. */
export function useShowMessage(): (title: string, paragraphs: (string | null)[]) => void {
  const showDialog = useDialog();
  return (title, paragraphs) =>
    void showDialog({
      title,
      message: joinParts(paragraphs, '\n\n'),
      choices: [{ label: 'OK', variant: 'primary' }],
    });
}
