export interface Random {
  /** Returns a number from 0 up to, but not including, 1. */
  getFraction: () => number;
  /** Both bounds are inclusive. */
  getInteger: (minimum: number, maximum: number) => number;
  getBoolean: (probability: number) => boolean;
  pickValue: <Value>(values: readonly Value[]) => Value;
  generateId: () => string;
}

/** A Mulberry32 generator: the same `seed` gives the same sequence. */
export function createRandom(seed: number): Random {
  let state = seed;

  function getUint32(): number {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return (bits ^ (bits >>> 14)) >>> 0;
  }

  const getFraction = (): number => getUint32() / 2 ** 32;
  const getInteger = (minimum: number, maximum: number): number =>
    minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  const getHex = (length: number): string =>
    getUint32().toString(16).padStart(8, '0').slice(0, length);

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickValue: (values) => values[getInteger(0, values.length - 1)],
    generateId: () =>
      `${getHex(8)}-${getHex(4)}-4${getHex(3)}-8${getHex(3)}-${getHex(8)}${getHex(4)}`,
  };
}
