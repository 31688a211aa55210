import { foldText } from './text';

/** The named colours, in swatch order, with the sRGB value that draws each. */
export const COLOUR_VALUES = {
  Black: '#26252A',
  White: '#FBFAF7',
  Grey: '#9A9B9E',
  Beige: '#D6C3A3',
  Brown: '#7A5538',
  Red: '#B5323A',
  Pink: '#E5A3B3',
  Orange: '#DD8443',
  Yellow: '#E6C453',
  Green: '#66916A',
  Teal: '#33868A',
  Blue: '#5A8FC2',
  Navy: '#2A3759',
  Purple: '#7D5A9B',
} as const;

export type ColourName = keyof typeof COLOUR_VALUES;

export const COLOUR_NAMES = Object.keys(COLOUR_VALUES) as ColourName[];

const SYNONYMS: Partial<Record<ColourName, string[]>> = {
  White: ['ivory', 'ecru'],
  Grey: ['gray', 'charcoal', 'silver'],
  Beige: ['cream', 'tan', 'camel', 'sand', 'khaki', 'oatmeal', 'taupe'],
  Brown: ['chocolate', 'chestnut'],
  Red: ['burgundy', 'maroon', 'wine', 'crimson'],
  Pink: ['rose', 'blush', 'fuchsia'],
  Orange: ['rust', 'coral', 'peach'],
  Yellow: ['mustard', 'gold'],
  Green: ['olive', 'sage', 'mint'],
  Teal: ['turquoise', 'aqua'],
  Blue: ['denim', 'cobalt'],
  Navy: ['indigo'],
  Purple: ['lilac', 'violet', 'lavender', 'plum'],
};

const NAME_BY_WORD = new Map(
  COLOUR_NAMES.flatMap((name) =>
    [name.toLowerCase(), ...(SYNONYMS[name] ?? [])].map((word) => [word, name] as const),
  ),
);

const nameByText = new Map<string, ColourName | null>();

/** Returns the first named colour in free text such as "dark navy" or "GRAY". */
export function matchColourName(text: string | null): ColourName | null {
  if (text === null) {
    return null;
  }
  let name = nameByText.get(text);
  if (name === undefined) {
    const words = foldText(text).split(/[^a-z]+/);
    name = words.map((word) => NAME_BY_WORD.get(word)).find(Boolean) ?? null;
    nameByText.set(text, name);
  }
  return name;
}

export function getColourValue(text: string | null): string | null {
  const name = matchColourName(text);
  return name && COLOUR_VALUES[name];
}
