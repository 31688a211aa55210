import { THEME_NAMES } from '../domain/records';
import { PALETTES } from './palettes';

const TEXT_TOKENS = [
  'textPrimary',
  'textMuted',
  'primary',
  'accent',
  'error',
  'success',
  'warning',
];
const BACKGROUND_TOKENS = ['background', 'surface', 'surfaceMuted'];
const TOKEN_PAIRS = [
  ...TEXT_TOKENS.flatMap((text) => BACKGROUND_TOKENS.map((background) => [text, background])),
  ['textPrimary', 'surfaceRaised'],
  ['onPrimary', 'primary'],
  ['onPrimary', 'error'],
  ['photoMark', 'photoBackground'],
  ['onPhotoMark', 'photoMark'],
];

function getLuminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hex.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first, second) {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(THEME_NAMES)('%s theme', (themeName) => {
  it.each(['light', 'dark'])('has 4.5:1 text contrast in the %s scheme', (scheme) => {
    const palette = PALETTES[themeName][scheme];

    const failingPairs = TOKEN_PAIRS.filter(
      ([text, background]) => getContrast(palette[text], palette[background]) < 4.5,
    );

    expect(failingPairs).toEqual([]);
  });
});
