import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ThemeProvider } from 'styled-components/native';
import { createFeedbackStore } from './hooks/feedbackStore';
import { useAppState } from './hooks/useAppData';
import { useAppTheme } from './hooks/useAppTheme';
import { AppEnvironmentContext, useServices, type AppEnvironment } from './hooks/useServices';
import { NavigationRoot } from './navigation/NavigationRoot';
import { ErrorBoundary } from './screens/startup/ErrorBoundary';
import { FailureScreen } from './screens/startup/FailureScreen';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './store/createAppStore';
import { FONT_FILES } from './theme/fonts';

export function App({ services }: { services: AppServices }): ReactElement {
  const [environment] = useState<AppEnvironment>(() => ({
    services,
    store: createAppStore(services),
    feedback: createFeedbackStore(),
  }));
  return (
    <AppEnvironmentContext value={environment}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <Startup />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppEnvironmentContext>
  );
}

/** Keeps the splash screen up until fonts and data have loaded. A font error is not fatal. */
function Startup(): ReactElement | null {
  const services = useServices();
  const theme = useAppTheme();
  const status = useAppState((state) => state.status);
  const load = useAppState((state) => state.load);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isLoading = status === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    void load();
  }, [load]);

  useEffect(() => {
    if (!isLoading) {
      services.hideSplashScreen();
    }
  }, [isLoading, services]);

  if (isLoading) {
    return null;
  }
  return (
    <ThemeProvider theme={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      <ErrorBoundary>
        {status === 'ready' && <NavigationRoot />}
        {status === 'readFailed' && <FailureScreen failure={status} onRetry={() => void load()} />}
        {status === 'newerVersion' && <FailureScreen failure={status} />}
      </ErrorBoundary>
    </ThemeProvider>
  );
}
