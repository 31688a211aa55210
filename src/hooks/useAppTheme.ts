import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { createTheme, type AppTheme } from '../theme/theme';
import { useAppState } from './useAppData';

/** The theme of the settings, or the default theme until they have loaded. */
export function useAppTheme(): AppTheme {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = useAppState(({ status, data }) =>
    status === 'ready' ? data.settings.themeName : 'cedar',
  );
  const preference = useAppState(({ status, data }) =>
    status === 'ready' ? data.settings.colourScheme : 'system',
  );
  const scheme = preference === 'system' ? deviceScheme : preference;
  return useMemo(() => createTheme(name, scheme), [name, scheme]);
}
