import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/overlays/Dialog';
import { Toast } from '../../components/overlays/Toast';
import { useAppEnvironment } from '../../hooks/useServices';

const BRIEF_TOAST_MS = 2500;
/** For a toast with an action, or with a sentence to read. */
const LONG_TOAST_MS = 6000;
const MAX_BRIEF_LENGTH = 24;

/** Shows what `useToast` requests. */
export function ToastHost(): ReactElement | null {
  const { feedback } = useAppEnvironment();
  const toast = useStore(feedback, (state) => state.toast);

  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isBrief = !toast.action && toast.message.length <= MAX_BRIEF_LENGTH;
    const timer = setTimeout(
      () => feedback.setState({ toast: null }),
      isBrief ? BRIEF_TOAST_MS : LONG_TOAST_MS,
    );
    return () => clearTimeout(timer);
  }, [feedback, toast]);

  if (toast === null) {
    return null;
  }
  const { message, action } = toast;
  function handleAction(): void {
    feedback.setState({ toast: null });
    action?.onPress();
  }
  return <Toast message={message} action={action && { ...action, onPress: handleAction }} />;
}

/** Shows what `useDialog` requests. */
export function DialogHost(): ReactElement | null {
  const { feedback } = useAppEnvironment();
  const dialog = useStore(feedback, (state) => state.dialog);
  if (dialog === null) {
    return null;
  }
  function closeDialog(choice: string | null): void {
    feedback.setState({ dialog: null });
    dialog?.resolve(choice);
  }
  return (
    <Dialog title={dialog.title} message={dialog.message} onClose={() => closeDialog(null)}>
      {dialog.choices.map(({ label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => closeDialog(label)} />
      ))}
    </Dialog>
  );
}
