import { PALETTES } from './palettes';
import type { AppTheme } from './theme';

/** The photo tools are dark in every theme, and neutral so that they do not tint the photo. */
export const PHOTO_EDITOR_THEME: AppTheme = {
  scheme: 'dark',
  colours: {
    ...PALETTES.cedar.dark,
    background: '#111111',
    surface: '#1C1C1C',
    surfaceMuted: '#2B2B2B',
    surfaceRaised: '#474747',
    outline: '#333333',
  },
};

/** Marks that are drawn over the photo. */
export const PHOTO_OVERLAY_COLOURS = {
  cropFrame: '#FFFFFF',
  cropGrid: 'rgba(255, 255, 255, 0.45)',
  croppedArea: 'rgba(17, 17, 17, 0.66)',
  removedArea: 'rgba(17, 17, 17, 0.68)',
  garmentOutline: '#FFFFFF',
  keep: 'rgba(74, 214, 120, 0.6)',
  remove: 'rgba(255, 92, 80, 0.6)',
} as const;
