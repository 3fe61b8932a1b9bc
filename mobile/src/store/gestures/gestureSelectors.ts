import { createSelector } from '@reduxjs/toolkit';

import { compareStrings } from '../../domain/collections';
import type { Gesture } from '../../types/api';
import { selectInboxReadUntilMs } from '../preferences/preferenceSelectors';
import { selectGestures, selectRecord } from '../records/recordSelectors';
import type { RootState } from '../store';

export const selectGesturesLatestFirst = createSelector(
  [selectGestures],
  gestures =>
    [...gestures].sort((left, right) =>
      compareStrings(right.sentAt, left.sentAt),
    ),
);

export function selectLatestUnreadGesture(
  state: RootState,
): Gesture | undefined {
  const [gesture] = selectGesturesLatestFirst(state);
  return gesture && Date.parse(gesture.sentAt) > selectInboxReadUntilMs(state)
    ? gesture
    : undefined;
}

export const selectPlayingGesture = (state: RootState): Gesture | undefined =>
  selectRecord(state, 'gesture', state.gesturePlayback.gestureId);
