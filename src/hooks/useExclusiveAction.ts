import { useRef } from 'react';

/** Wraps `action` so that a call is ignored while an earlier one is running, as in a double tap. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): (...actionArguments: Arguments) => void {
  const isRunningRef = useRef(false);
  return (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    void action(...actionArguments).finally(() => {
      isRunningRef.current = false;
    });
  };
}
