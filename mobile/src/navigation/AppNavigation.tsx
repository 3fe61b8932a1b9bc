import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import LaunchView from '../components/app/LaunchView';
import ErrorState from '../components/common/ErrorState';
import Screen from '../components/common/Screen';
import { useAppSelector } from '../store/hooks';
import { selectSessionStatus } from '../store/session/sessionSelectors';
import { useTheme } from '../theme/useTheme';
import { getNavigationTheme } from './getNavigationTheme';
import { navigationRef } from './navigationRef';
import RootNavigator from './RootNavigator';

interface AppNavigationProps {
  onRetryStart: () => Promise<void>;
}

/** Mounts the navigator once the stored session has been read. */
export default function AppNavigation({
  onRetryStart,
}: AppNavigationProps): ReactElement {
  const theme = useTheme();
  const sessionStatus = useAppSelector(selectSessionStatus);

  if (sessionStatus === 'starting') {
    return <LaunchView />;
  }

  if (sessionStatus === 'startFailed') {
    return (
      <Screen>
        <ErrorState
          title="Fondly couldn’t start"
          message="We couldn’t open your data on this phone. Check that it has some free space, then try again."
          onRetry={onRetryStart}
        />
      </Screen>
    );
  }

  return (
    <NavigationContainer ref={navigationRef} theme={getNavigationTheme(theme)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
