import { COLOUR_NAMES, type ColourName } from '../colours';

export type Harmony = 'accent' | 'complement' | 'neutral' | 'tonal' | 'unknown' | 'dull' | 'clash';

export const HARMONY_VALUES: Record<Harmony, number> = {
  accent: 0.7,
  complement: 0.6,
  neutral: 0.6,
  tonal: 0.3,
  unknown: 0.3,
  dull: 0,
  clash: -1,
};

const NEUTRALS: ColourName[] = ['Black', 'White', 'Grey', 'Beige', 'Brown', 'Navy'];

const PAIR_HARMONIES: [ColourName, ColourName, Harmony][] = [
  ['Blue', 'Red', 'complement'],
  ['Blue', 'Pink', 'complement'],
  ['Blue', 'Orange', 'complement'],
  ['Blue', 'Yellow', 'complement'],
  ['Blue', 'Green', 'complement'],
  ['Teal', 'Orange', 'complement'],
  ['Blue', 'Teal', 'dull'],
  ['Blue', 'Purple', 'dull'],
  ['Black', 'Navy', 'dull'],
  ['Black', 'Brown', 'dull'],
  ['Brown', 'Purple', 'dull'],
];

export function isNeutral(colour: ColourName): boolean {
  return NEUTRALS.includes(colour);
}

function classifyPair(first: ColourName, second: ColourName): Harmony {
  if (first === second) {
    return isNeutral(first) ? 'tonal' : 'dull';
  }
  const listed = PAIR_HARMONIES.find((row) => row.includes(first) && row.includes(second));
  if (listed) {
    return listed[2];
  }
  if (isNeutral(first) && isNeutral(second)) {
    return 'neutral';
  }
  return isNeutral(first) || isNeutral(second) ? 'accent' : 'clash';
}

const HARMONY_TABLE = Object.fromEntries(
  COLOUR_NAMES.map((first) => [
    first,
    Object.fromEntries(COLOUR_NAMES.map((second) => [second, classifyPair(first, second)])),
  ]),
);

export function getHarmony(first: ColourName | null, second: ColourName | null): Harmony {
  return first && second ? HARMONY_TABLE[first][second] : 'unknown';
}
