import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import type { ReceivedEvent } from '../../domain/receivedEvents';
import { createEventNotifier } from '../../notifications/createEventNotifier';
import { createReminderReconciler } from '../../notifications/createReminderReconciler';
import type { Unsubscribe } from '../../platform/common';
import type { PlatformServices } from '../../platform/PlatformServices';
import type { PulledPage } from '../../sync/syncContext';
import type { RecordChange } from '../../types/records';
import {
  selectIsForeground,
  selectNotificationPermission,
  selectToday,
} from '../device/deviceSelectors';
import {
  selectDeletedFriendNames,
  selectFriendName,
  selectLatestContacts,
  selectRemindersPausedUntil,
} from '../friends/friendSelectors';
import { selectNotificationToggles } from '../preferences/preferenceSelectors';
import {
  selectBorrowings,
  selectFriends,
  selectSpecialDates,
} from '../records/recordSelectors';
import { selectSessionStatus, selectUserId } from '../session/sessionSelectors';
import type { AppStore, RootState } from '../store';
import {
  selectFirstSyncPulledCount,
  selectIsFirstSyncComplete,
} from '../sync/syncSelectors';
import { watchSelector } from './watchSelector';

export interface NotificationEffects {
  /** Reconciles reminders after each relevant change, and cancels everything at sign-out. */
  watchStore(): Unsubscribe;
  displayPulledEvents(page: PulledPage): void;
  /** Resolves once reminders are reconciled and every pulled event is displayed. */
  flush(): Promise<void>;
}

const EVENT_ENTITIES = [
  'linkRequest',
  'gesture',
  'borrowing',
  'inboxNotification',
];

function isEvent(change: RecordChange): change is ReceivedEvent {
  return (
    EVENT_ENTITIES.includes(change.entity) && change.record.deletedAt === null
  );
}

// In the middle of a first sync, a friend's contacts may not have arrived yet.
const selectAreRecordsComplete = (state: RootState): boolean =>
  selectUserId(state) !== null &&
  (selectIsFirstSyncComplete(state) || selectFirstSyncPulledCount(state) === 0);

/** A new array whenever the reminder schedule may have changed. */
const selectReminderDependencies = createSelector(
  [
    selectAreRecordsComplete,
    selectFriends,
    selectLatestContacts,
    selectSpecialDates,
    selectBorrowings,
    selectRemindersPausedUntil,
    selectNotificationToggles,
    selectNotificationPermission,
    selectIsForeground,
    selectToday,
    (state: RootState) => state.device.timeZone,
  ],
  (...dependencies) => dependencies,
  { memoize: lruMemoize },
);

export function createNotificationEffects(
  store: AppStore,
  platform: PlatformServices,
): NotificationEffects {
  const reconciler = createReminderReconciler({
    ...platform,
    getInput() {
      const state = store.getState();
      if (!selectAreRecordsComplete(state)) {
        return null;
      }
      return {
        friends: selectFriends(state),
        deletedFriendNames: selectDeletedFriendNames(state),
        lastContactDateByFriendId: Object.fromEntries(
          Object.values(selectLatestContacts(state)).map(contact => [
            contact.friendId,
            contact.localDate,
          ]),
        ),
        specialDates: selectSpecialDates(state),
        borrowings: selectBorrowings(state),
        remindersPausedUntil: selectRemindersPausedUntil(state),
        toggles: selectNotificationToggles(state),
        separators: platform.locale.getNumberSeparators(),
      };
    },
  });
  const notifier = createEventNotifier({
    ...platform,
    getContext() {
      const state = store.getState();
      const userId = selectUserId(state);
      if (userId === null) {
        return null;
      }
      return {
        userId,
        toggles: selectNotificationToggles(state),
        separators: platform.locale.getNumberSeparators(),
        getFriendName: friendId => selectFriendName(state, friendId),
      };
    },
  });

  return {
    watchStore() {
      const subscriptions = [
        watchSelector(store, selectReminderDependencies, () =>
          reconciler.reconcile(),
        ),
        watchSelector(store, selectSessionStatus, status => {
          if (status === 'signedOut') {
            notifier.clearHistory();
            reconciler.cancelAll();
          }
        }),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    displayPulledEvents({ writtenChanges, isFirstSync }) {
      if (!isFirstSync) {
        notifier.displayEvents(writtenChanges.changes.filter(isEvent));
      }
    },
    async flush() {
      // Each queue runs in order, so these calls resolve after all earlier ones.
      await Promise.all([reconciler.reconcile(), notifier.displayEvents([])]);
    },
  };
}
