import type { CanvasBackground, ThemeName } from '../domain/records';

export type ColourScheme = 'light' | 'dark';

export interface Palette {
  background: string;
  surface: string;
  surfaceMuted: string;
  /** The selected option on a `surfaceMuted` track. */
  surfaceRaised: string;
  /** Light in both schemes, so that black clothes stay visible. */
  photoBackground: string;
  /** Ticks, locks and outlines on `photoBackground` or a canvas, so it is dark in both schemes. */
  photoMark: string;
  onPhotoMark: string;
  outline: string;
  textPrimary: string;
  textMuted: string;
  primary: string;
  onPrimary: string;
  accent: string;
  error: string;
  success: string;
  warning: string;
  scrim: string;
  canvas: Record<CanvasBackground, string>;
}

const LIGHT: Palette = {
  background: '#F7F4EF',
  surface: '#FFFDF9',
  surfaceMuted: '#F0EBE3',
  surfaceRaised: '#FFFFFF',
  photoBackground: '#F0EBE3',
  photoMark: '#7A6346',
  onPhotoMark: '#FFFFFF',
  outline: '#E5DFD6',
  textPrimary: '#33302B',
  textMuted: '#69625A',
  primary: '#7A6346',
  onPrimary: '#FFFFFF',
  accent: '#9E5632',
  error: '#A8463B',
  success: '#3D7244',
  warning: '#85620F',
  scrim: 'rgba(27, 24, 21, 0.45)',
  canvas: {
    sand: '#F5EBE0',
    sky: '#E3EDF8',
    mint: '#E5F1E8',
    rose: '#F9E8EA',
    lilac: '#EDE8F5',
    white: '#FFFFFF',
  },
};

const DARK: Palette = {
  background: '#1B1815',
  surface: '#26221E',
  surfaceMuted: '#322C26',
  surfaceRaised: '#4A4137',
  photoBackground: '#CFC7BA',
  photoMark: '#322C26',
  onPhotoMark: '#F2ECE3',
  outline: '#40382F',
  textPrimary: '#F2ECE3',
  textMuted: '#B5AB9E',
  primary: '#CDB38C',
  onPrimary: '#241D13',
  accent: '#E0A07A',
  error: '#EC9A8F',
  success: '#92C497',
  warning: '#E0BF6E',
  scrim: 'rgba(0, 0, 0, 0.62)',
  canvas: {
    sand: '#D6C9B9',
    sky: '#BFCBD8',
    mint: '#C1CFC3',
    rose: '#D9C5C6',
    lilac: '#CAC4D5',
    white: '#E4E1DC',
  },
};

export const PALETTES: Record<ThemeName, Record<ColourScheme, Palette>> = {
  cedar: { light: LIGHT, dark: DARK },
  sage: {
    light: {
      ...LIGHT,
      primary: '#4E7053',
      photoMark: '#4E7053',
      background: '#F4F6F1',
      surface: '#FDFEFB',
      surfaceMuted: '#EBEFE7',
      photoBackground: '#EBEFE7',
      outline: '#DCE3D8',
    },
    dark: {
      ...DARK,
      primary: '#A5C7A6',
      onPrimary: '#142116',
      background: '#161A16',
      surface: '#202620',
      surfaceMuted: '#2A312A',
      surfaceRaised: '#3E483E',
      photoBackground: '#C5CCC0',
      outline: '#363F36',
    },
  },
  harbour: {
    light: {
      ...LIGHT,
      primary: '#3A6B7C',
      photoMark: '#3A6B7C',
      background: '#F2F6F7',
      surface: '#FCFEFE',
      surfaceMuted: '#E8EFF1',
      photoBackground: '#E8EFF1',
      outline: '#D8E2E6',
    },
    dark: {
      ...DARK,
      primary: '#93C5D6',
      onPrimary: '#0F2027',
      background: '#13191C',
      surface: '#1C2529',
      surfaceMuted: '#253136',
      surfaceRaised: '#38484F',
      photoBackground: '#C0CBCF',
      outline: '#313F45',
    },
  },
  slate: {
    light: {
      ...LIGHT,
      primary: '#516283',
      photoMark: '#516283',
      background: '#F4F5F8',
      surface: '#FDFDFF',
      surfaceMuted: '#EBEDF2',
      photoBackground: '#EBEDF2',
      outline: '#DDE0E8',
    },
    dark: {
      ...DARK,
      primary: '#ADBBDC',
      onPrimary: '#171C29',
      background: '#16181D',
      surface: '#20232A',
      surfaceMuted: '#2A2E37',
      surfaceRaised: '#3F4451',
      photoBackground: '#C5C8D1',
      outline: '#373B47',
    },
  },
};
