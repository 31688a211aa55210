import type { ViewStyle } from 'react-native';
import type { AppTheme } from './theme';
import type { Palette } from './palettes';

export type ColourToken = Exclude<keyof Palette, 'canvas'>;

/** A styled-components interpolation: `color: ${getColour('primary')}`. */
export function getColour(token: ColourToken): (props: { theme: AppTheme }) => string {
  return ({ theme }) => theme.colours[token];
}

export const GUTTER = 16;
export const MIN_TOUCH_SIZE = 44;
/** Forms and details are centred at this width on tablets. */
export const MAX_CONTENT_WIDTH = 640;
/** Bottom padding that keeps the last row of a list clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export const RADIUS = { field: 12, tile: 16, card: 20, sheet: 24, full: 999 } as const;

export const SHADOW = {
  card: { boxShadow: '0 2px 10px rgba(60, 45, 25, 0.06)' },
  floating: { boxShadow: '0 6px 18px rgba(40, 30, 15, 0.24)' },
} satisfies Record<string, ViewStyle>;

/** One family for each weight, because Android misapplies `fontWeight` to a custom font. */
export const FONT = {
  regular: 'Figtree-Regular',
  medium: 'Figtree-Medium',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
} as const;

export const TYPOGRAPHY = {
  tabTitle: { fontFamily: FONT.bold, fontSize: 28 },
  title: { fontFamily: FONT.bold, fontSize: 24 },
  heading: { fontFamily: FONT.bold, fontSize: 20 },
  section: { fontFamily: FONT.semiBold, fontSize: 17 },
  bodyStrong: { fontFamily: FONT.semiBold, fontSize: 15 },
  body: { fontFamily: FONT.regular, fontSize: 15 },
  control: { fontFamily: FONT.medium, fontSize: 14 },
  label: { fontFamily: FONT.semiBold, fontSize: 13 },
  detail: { fontFamily: FONT.regular, fontSize: 13 },
  caption: { fontFamily: FONT.regular, fontSize: 12 },
} as const;
