import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { usePlatform } from '../../hooks/usePlatform';
import { selectIsForeground } from '../../store/device/deviceSelectors';
import { playUnreadGesture } from '../../store/gestures/gestureThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectInboxEventTimesMs } from '../../store/inbox/inboxSelectors';
import { markInboxRead } from '../../store/inbox/inboxThunks';
import { selectInboxReadUntilMs } from '../../store/preferences/preferenceSelectors';
import { selectIsFirstSyncComplete } from '../../store/sync/syncSelectors';

/**
 * Marks items read while the Inbox is on screen. Returns `inboxReadUntilMs` as
 * it was when the visit began, so that unread marks stay until the visit ends.
 */
export function useInboxVisit(): number {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  const eventTimesMs = useAppSelector(selectInboxEventTimesMs);
  const readUntilMs = useAppSelector(selectInboxReadUntilMs);
  const [initialReadUntilMs, setInitialReadUntilMs] = useState(readUntilMs);

  const isVisiting = isFocused && isForeground && isFirstSyncComplete;
  if (!isVisiting && initialReadUntilMs !== readUntilMs) {
    setInitialReadUntilMs(readUntilMs);
  }

  useEffect(() => {
    if (isVisiting) {
      dispatch(playUnreadGesture());
      dispatch(markInboxRead()).catch(error =>
        crashReporter.reportError(error, 'markInboxRead'),
      );
    }
  }, [crashReporter, dispatch, eventTimesMs, isVisiting]);

  return initialReadUntilMs;
}
