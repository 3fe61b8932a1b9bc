import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import ErrorState from '../components/common/ErrorState';
import Hint from '../components/common/Hint';
import LoadingState from '../components/common/LoadingState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import DeviceRow from '../components/settings/DeviceRow';
import RevokeSessionDialog from '../components/settings/RevokeSessionDialog';
import SignOutDialog from '../components/settings/SignOutDialog';
import { useListProps } from '../hooks/useListProps';
import { useModalTarget } from '../hooks/useModalTarget';
import { useServerList } from '../hooks/useServerList';
import { fetchSessions } from '../store/session/deviceSessionThunks';
import type { Session } from '../types/api';

export default function DevicesScreen(): ReactElement {
  const listProps = useListProps();
  const {
    items: sessions,
    error,
    reload,
    removeItems,
  } = useServerList(fetchSessions);
  const {
    target: selectedSession,
    isVisible: isRevokeVisible,
    openModal: openRevokeDialog,
    closeModal: closeRevokeDialog,
  } = useModalTarget<Session>();
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  function handleSignOut(session: Session): void {
    if (session.isCurrent) {
      setIsSignOutVisible(true);
    } else {
      openRevokeDialog(session);
    }
  }

  return (
    <Screen isScrollable={false} header={<NavigationHeader title="Devices" />}>
      <FlatList
        {...listProps}
        data={sessions}
        keyExtractor={session => session.id}
        renderItem={({ item }) => (
          <DeviceRow session={item} onSignOut={() => handleSignOut(item)} />
        )}
        ListEmptyComponent={
          error ? (
            <ErrorState message={getErrorMessage(error)} onRetry={reload} />
          ) : (
            <LoadingState />
          )
        }
        ListFooterComponent={
          sessions && (
            <Hint
              icon={ShieldCheck}
              text="Sign out any device you don’t recognise. One that isn’t used for 180 days signs out by itself."
            />
          )
        }
      />
      {selectedSession && (
        <RevokeSessionDialog
          session={selectedSession}
          isVisible={isRevokeVisible}
          onRevoked={() => removeItems(({ id }) => id === selectedSession.id)}
          onClose={closeRevokeDialog}
        />
      )}
      <SignOutDialog
        isVisible={isSignOutVisible}
        onClose={() => setIsSignOutVisible(false)}
      />
    </Screen>
  );
}
