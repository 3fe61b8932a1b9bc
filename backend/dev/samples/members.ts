import { getFriendId } from './friends.js';
import type { Member, Person } from './sampleWriter.js';

export type Members = Record<
  | 'alex'
  | 'amira'
  | 'jun'
  | 'luca'
  | 'maya'
  | 'noor'
  | 'priya'
  | 'sam'
  | 'theo'
  | 'yara',
  Member
>;

export function getSharingFields(friend: Person | Member): {
  friendId: string;
  sharedWithUserId: string | null;
} {
  return {
    friendId: getFriendId(friend),
    sharedWithUserId: 'userId' in friend ? friend.userId : null,
  };
}
