import { describeEvent, type EventText } from '../../domain/receivedEventText';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector, usePlatform } from '../../store/hooks';
import type { Borrowing } from '../../types/api';

/** The same words as in the proposal's phone notification. */
export function useProposalText(proposal: Borrowing): EventText {
  const { locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state =>
    selectFriendName(state, proposal.friendId),
  );

  return describeEvent(
    { entity: 'borrowing', record: proposal },
    {
      getFriendName: () => friendName,
      separators: locale.getNumberSeparators(),
      today,
    },
  );
}
