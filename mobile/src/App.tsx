import { useEffect, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import ErrorBoundary from './components/app/ErrorBoundary';
import ToastHost from './components/common/ToastHost';
import ReceivedGestureOverlay from './components/gestures/ReceivedGestureOverlay';
import type { AppServices } from './createAppServices';
import { PlatformContext } from './hooks/usePlatform';
import AppNavigation from './navigation/AppNavigation';
import { useTheme } from './theme/useTheme';

interface AppProps {
  services: AppServices;
}

export default function App({ services }: AppProps): ReactElement {
  const { isDark } = useTheme();

  // No cleanup: the services belong to the process, and background tasks use them too.
  useEffect(() => {
    services.start();
  }, [services]);

  return (
    <Provider store={services.store}>
      <PlatformContext value={services.platform}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
              <ErrorBoundary crashReporter={services.platform.crashReporter}>
                <AppNavigation onRetryStart={() => services.start()} />
                <ReceivedGestureOverlay />
                <ToastHost />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PlatformContext>
    </Provider>
  );
}
