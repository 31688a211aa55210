import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the latest `callback`, for memoised tiles. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
