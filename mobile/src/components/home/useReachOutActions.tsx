import { useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, type ReactElement } from 'react';

import { getLocalDate } from '../../domain/calendarDate';
import { getContactTime } from '../../domain/contacts';
import { getFirstName } from '../../domain/names';
import { useDoubleTapDetector } from '../../hooks/useDoubleTapDetector';
import { useModalTarget } from '../../hooks/useModalTarget';
import { usePlatform } from '../../hooks/usePlatform';
import {
  loadContact,
  logContact,
  undoLogContact,
} from '../../store/contacts/contactLogThunks';
import { useAppDispatch } from '../../store/hooks';
import type { Friend } from '../../types/api';
import { showErrorToast, showToast } from '../common/showToast';
import { useLogContactSheet } from '../contacts/useLogContactSheet';
import SnoozeSheet from '../friends/SnoozeSheet';
import { useUndoAction } from '../records/useUndoAction';

export interface ReachOutActions {
  openFriend: (friend: Friend) => void;
  openLogSheet: (friend: Friend) => void;
  openSnoozeSheet: (friend: Friend) => void;
  /** Logs a contact for today without a sheet. */
  logToday: (friend: Friend) => Promise<void>;
}

interface ReachOutControl {
  /** Keeps its identity, so that memoized rows do not re-render. */
  actions: ReachOutActions;
  sheets: ReactElement;
}

/** The screen renders `sheets`, because a row unmounts as soon as its friend is no longer due. */
export function useReachOutActions(): ReachOutControl {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { clock, crashReporter, haptics } = usePlatform();
  const createUndoAction = useUndoAction();
  const { openLogSheet, logSheet } = useLogContactSheet();
  const snooze = useModalTarget<Friend>();
  const detectDoubleTap = useDoubleTapDetector();

  const logToday = useCallback(
    async ({ id: friendId, name }: Friend) => {
      // The second tap reaches the next friend's row, which has moved up.
      if (detectDoubleTap()) {
        return;
      }
      const now = clock.getNow();
      try {
        const loggedContact = await dispatch(
          logContact({
            friendId,
            type: 'other',
            mood: null,
            note: '',
            ...getContactTime(getLocalDate(now), now),
          }),
        );
        const connect = await dispatch(loadContact(loggedContact.connectId));
        haptics.trigger('success');
        showToast(`Logged with ${getFirstName(name)}`, [
          {
            label: 'Add a note',
            onPress: () => openLogSheet({ friendId, connect }),
          },
          createUndoAction(undoLogContact(loggedContact)),
        ]);
      } catch (error) {
        crashReporter.reportError(error, 'logToday');
        showErrorToast('Couldn’t log it. Try again.');
      }
    },
    [
      clock,
      crashReporter,
      createUndoAction,
      detectDoubleTap,
      dispatch,
      haptics,
      openLogSheet,
    ],
  );

  const actions = useMemo<ReachOutActions>(
    () => ({
      openFriend: ({ id }) => navigation.navigate('Friend', { friendId: id }),
      openLogSheet: ({ id }) => openLogSheet({ friendId: id }),
      openSnoozeSheet: snooze.openModal,
      logToday,
    }),
    [logToday, navigation, openLogSheet, snooze.openModal],
  );

  return {
    actions,
    sheets: (
      <>
        {logSheet}
        {snooze.target && (
          <SnoozeSheet
            friend={snooze.target}
            isVisible={snooze.isVisible}
            onClose={snooze.closeModal}
          />
        )}
      </>
    ),
  };
}
