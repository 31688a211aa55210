import { useEffect, useState } from 'react';

/**
 * Follows `value` one frame late, starting as undefined. `useDeferredValue` is unsafe here:
 * FlashList mutates its layout during render, so an interrupted render leaves it with stale rows.
 */
export function usePreviousFrameValue<Value>(value: Value): Value | undefined {
  const [previousValue, setPreviousValue] = useState<Value>();
  useEffect(() => {
    const frame = requestAnimationFrame(() => setPreviousValue(value));
    return () => cancelAnimationFrame(frame);
  }, [value]);
  return previousValue;
}
