import Archive from 'lucide-react-native/icons/archive';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link from 'lucide-react-native/icons/link-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UsersRound from 'lucide-react-native/icons/users-round';

import { isDue } from '../../domain/dueDates';
import { appendCount } from '../../domain/text';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import type { Option } from '../common/types';

export const FRIEND_FILTERS = {
  all: {
    label: 'All',
    icon: UsersRound,
    emptyTitle: 'Everyone is archived',
    emptyMessage: 'Your friends and their history are under Archived.',
  },
  due: {
    label: 'Due',
    icon: CircleCheck,
    emptyTitle: 'All caught up',
    emptyMessage: 'Nobody is due a hello right now.',
  },
  linked: {
    label: 'Linked',
    icon: Link,
    emptyTitle: 'No links yet',
    emptyMessage:
      'Link with friends who use Fondly to share birthdays, borrowings and hugs.',
  },
  onApp: {
    label: 'On the app',
    icon: Smartphone,
    emptyTitle: 'Nobody to link with',
    emptyMessage:
      'Add a friend’s number, and they show up here if they use Fondly.',
  },
  archived: {
    label: 'Archived',
    icon: Archive,
    emptyTitle: 'Nobody is archived',
    emptyMessage:
      'Archive a friend from their page to stop reminders and keep the history.',
  },
};

export type FriendFilter = keyof typeof FRIEND_FILTERS;
export type FilteredFriends = Record<FriendFilter, FriendSummary[]>;

export function filterFriends(
  summaries: FriendSummary[],
  onAppFriendIds: ReadonlySet<string>,
  isSearching: boolean,
): FilteredFriends {
  const active = summaries.filter(({ friend }) => friend.archivedAt === null);
  return {
    // A search also finds archived friends, so that none of them seems lost.
    all: isSearching ? summaries : active,
    due: active.filter(({ dueState }) => isDue(dueState)),
    linked: active.filter(({ friend }) => friend.linkedUserId !== null),
    onApp: active.filter(({ friend }) => onAppFriendIds.has(friend.id)),
    archived: summaries.filter(({ friend }) => friend.archivedAt !== null),
  };
}

export function getFilterOptions(
  filteredFriends: FilteredFriends,
): Option<FriendFilter>[] {
  return (Object.keys(FRIEND_FILTERS) as FriendFilter[]).map(filter => ({
    value: filter,
    label: appendCount(
      FRIEND_FILTERS[filter].label,
      filteredFriends[filter].length,
    ),
  }));
}
