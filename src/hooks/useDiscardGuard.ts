import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';
import { useConfirm } from './useDialog';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard changes?',
      message: "What you changed here won't be saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
}

/**
 * While `isDirty`, asks before Cancel, swipe back or hardware back removes the screen.
 * After a save, call the returned `exit(navigate)`: it disables the guard, then calls `navigate`.
 */
export function useDiscardGuard(isDirty: boolean): (navigate: () => void) => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [pendingExit, setPendingExit] = useState<{ navigate: () => void } | null>(null);

  usePreventRemove(isDirty && pendingExit === null, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    pendingExit?.navigate();
  }, [pendingExit]);

  return (navigate) => setPendingExit((current) => current ?? { navigate });
}
