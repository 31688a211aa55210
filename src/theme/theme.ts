import type { ThemeName } from '../domain/records';
import { PALETTES, type ColourScheme, type Palette } from './palettes';

export interface AppTheme {
  scheme: ColourScheme;
  colours: Palette;
}

declare module 'styled-components/native' {
  export interface DefaultTheme {
    scheme: AppTheme['scheme'];
    colours: AppTheme['colours'];
  }
}

export function createTheme(name: ThemeName, scheme: ColourScheme): AppTheme {
  return { scheme, colours: PALETTES[name][scheme] };
}
