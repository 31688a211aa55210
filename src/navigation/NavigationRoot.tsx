import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ItemImageContext } from '../components/items/ItemImageContext';
import { PortalHost } from '../components/overlays/Portal';
import { useAppData } from '../hooks/useAppData';
import { useServices } from '../hooks/useServices';
import { DialogHost, ToastHost } from '../screens/shared/feedbackHosts';
import { RecoveryNotice } from '../screens/startup/RecoveryNotice';
import { RootNavigator } from './RootNavigator';

/** The app once its data has loaded: the navigators, with sheets, dialogs and toasts above them. */
export function NavigationRoot(): ReactElement {
  const { colours, scheme } = useTheme();
  const { files } = useServices();
  const categories = useAppData((data) => data.categories);
  const imageSources = useMemo(
    () => ({
      categories,
      resolveUri: (path: string) => (files.hasFile(path) ? files.resolveUri(path) : null),
    }),
    [categories, files],
  );
  const navigationTheme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colours.primary,
        background: colours.background,
        card: colours.surface,
        text: colours.textPrimary,
        border: colours.outline,
        notification: colours.accent,
      },
    }),
    [colours, scheme],
  );
  return (
    <ItemImageContext value={imageSources}>
      <NavigationContainer theme={navigationTheme}>
        <PortalHost>
          <RootNavigator />
          <RecoveryNotice />
          <DialogHost />
        </PortalHost>
        <ToastHost />
      </NavigationContainer>
    </ItemImageContext>
  );
}
