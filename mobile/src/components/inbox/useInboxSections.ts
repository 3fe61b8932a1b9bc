import { useState } from 'react';

import type { ReceivedEvent } from '../../domain/receivedEvents';
import { useAppSelector } from '../../store/hooks';
import {
  selectGestureEvents,
  selectUpdateEvents,
  selectWaitingEvents,
} from '../../store/inbox/inboxSelectors';
import type { Action } from '../common/types';

// Keeps the updates below the gestures within reach.
const COLLAPSED_GESTURE_COUNT = 5;

export interface InboxSection {
  key: string;
  title: string;
  data: ReceivedEvent[];
  action?: Action;
  footnote?: string;
}

/** Returns the sections that have items. A gesture later than `readUntilMs` is never collapsed. */
export function useInboxSections(readUntilMs: number): InboxSection[] {
  const waitingEvents = useAppSelector(selectWaitingEvents);
  const gestureEvents = useAppSelector(selectGestureEvents);
  const updateEvents = useAppSelector(selectUpdateEvents);
  const [isExpanded, setIsExpanded] = useState(false);

  const collapsedEvents = gestureEvents.filter(
    ({ record }, index) =>
      index < COLLAPSED_GESTURE_COUNT ||
      Date.parse(record.sentAt) > readUntilMs,
  );
  const toggleAction = {
    label: isExpanded ? 'Show fewer' : 'Show all',
    onPress: () => setIsExpanded(!isExpanded),
  };

  const sections: InboxSection[] = [
    { key: 'waiting', title: 'Waiting for you', data: waitingEvents },
    {
      key: 'gestures',
      title: 'Just for you',
      data: isExpanded ? gestureEvents : collapsedEvents,
      action:
        collapsedEvents.length < gestureEvents.length
          ? toggleAction
          : undefined,
      footnote: 'No reply needed. Just enjoy them.',
    },
    { key: 'updates', title: 'Updates', data: updateEvents },
  ];
  return sections.filter(section => section.data.length > 0);
}
