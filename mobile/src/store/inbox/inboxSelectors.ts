import { createSelector } from '@reduxjs/toolkit';
import isEqual from 'es-toolkit/compat/isEqual';

import { isIncomingProposal } from '../../domain/borrowings';
import { isPendingRequest } from '../../domain/receivedEvents';
import { selectNowMs } from '../device/deviceSelectors';
import { selectInboxReadUntilMs } from '../preferences/preferenceSelectors';
import {
  selectBorrowings,
  selectGestures,
  selectInboxNotifications,
  selectLinkRequests,
} from '../records/recordSelectors';
import { selectUserId } from '../session/sessionSelectors';

/** Sent and received requests that have been neither answered nor left to expire. */
export const selectPendingLinkRequests = createSelector(
  [selectLinkRequests, selectNowMs],
  (linkRequests, nowMs) =>
    linkRequests.filter(request => isPendingRequest(request, new Date(nowMs))),
  { memoizeOptions: { resultEqualityCheck: isEqual } },
);

export const selectIncomingLinkRequests = createSelector(
  [selectPendingLinkRequests, selectUserId],
  (linkRequests, userId) =>
    linkRequests.filter(({ toUserId }) => toUserId === userId),
);

export const selectIncomingProposals = createSelector(
  [selectBorrowings],
  borrowings => borrowings.filter(isIncomingProposal),
);

/** The server times of the Inbox items that need no answer. */
export const selectInboxEventTimesMs = createSelector(
  [selectGestures, selectInboxNotifications],
  (gestures, notifications) => [
    ...gestures.map(({ sentAt }) => Date.parse(sentAt)),
    ...notifications.map(({ createdAt }) => Date.parse(createdAt)),
  ],
);

/** A request or a proposal counts until it is answered, and any other item until it is read. */
export const selectUnreadInboxCount = createSelector(
  [
    selectIncomingLinkRequests,
    selectIncomingProposals,
    selectInboxEventTimesMs,
    selectInboxReadUntilMs,
  ],
  (linkRequests, proposals, eventTimesMs, readUntilMs) =>
    linkRequests.length +
    proposals.length +
    eventTimesMs.filter(timeMs => timeMs > readUntilMs).length,
);
