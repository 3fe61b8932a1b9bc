import { getFirstName } from '../domain/names';
import { selectFriendName } from '../store/friends/friendSelectors';
import { useAppSelector } from '../store/hooks';

export function useFirstName(friendId: string): string {
  return getFirstName(
    useAppSelector(state => selectFriendName(state, friendId)),
  );
}
