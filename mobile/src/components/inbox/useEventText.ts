import type { ReceivedEvent } from '../../domain/receivedEvents';
import { describeEvent, type EventText } from '../../domain/receivedEventText';
import { usePlatform } from '../../hooks/usePlatform';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';

/** The same words as in the event's phone notification. */
export function useEventText(event: ReceivedEvent): EventText {
  const { locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state =>
    event.entity === 'linkRequest'
      ? undefined
      : selectFriendById(state, event.record.friendId)?.name,
  );

  return describeEvent(event, {
    getFriendName: () => friendName,
    separators: locale.getNumberSeparators(),
    today,
  });
}
