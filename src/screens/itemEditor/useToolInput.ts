import { useState } from 'react';

/** Holds the last input of a photo tool, for as long as it belongs to the photo at `photoPath`. */
export function useToolInput<Input>(
  photoPath: string,
): [Input | undefined, (path: string, input: Input) => void] {
  const [last, setLast] = useState<{ path: string; input: Input }>();
  return [
    last?.path === photoPath ? last.input : undefined,
    (path, input) => setLast({ path, input }),
  ];
}
