import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectRecord } from '../../store/records/recordSelectors';
import type { Tone } from '../../theme/colors';
import type { InboxNotification } from '../../types/api';
import EventRow from './EventRow';
import { useEventText } from './useEventText';

const TILE_BY_KIND: Record<
  InboxNotification['kind'],
  { icon: LucideIcon; tone: Tone }
> = {
  link_accepted: { icon: Link2, tone: 'success' },
  love_rec_shared: { icon: BookHeart, tone: 'accent' },
  borrowing_confirmed: { icon: Check, tone: 'success' },
  borrowing_declined: { icon: X, tone: 'neutral' },
  borrowing_edited: { icon: Pencil, tone: 'warning' },
  borrowing_returned: { icon: CheckCheck, tone: 'success' },
  borrowing_reopened: { icon: RotateCcw, tone: 'warning' },
  borrowing_deleted: { icon: Link2Off, tone: 'neutral' },
};

interface UpdateRowProps {
  notification: InboxNotification;
  readUntilMs: number;
}

/** Opens the notification's record, or its friend if the record has been deleted. */
export default memo(function UpdateRow({
  notification,
  readUntilMs,
}: UpdateRowProps): ReactElement {
  const { kind, friendId, recordId, createdAt } = notification;
  const navigation = useNavigation();
  const borrowing = useAppSelector(state =>
    selectRecord(state, 'borrowing', recordId),
  );
  const loveRec = useAppSelector(state =>
    selectRecord(state, 'loveRec', recordId),
  );
  const { title, body } = useEventText({
    entity: 'inboxNotification',
    record: notification,
  });

  function handlePress(): void {
    if (borrowing) {
      navigation.navigate('BorrowingEdit', { borrowingId: borrowing.id });
    } else if (loveRec) {
      navigation.navigate('LoveRecEdit', { loveRecId: loveRec.id });
    } else {
      navigation.navigate('Friend', { friendId });
    }
  }

  return (
    <EventRow
      {...TILE_BY_KIND[kind]}
      friendId={friendId}
      title={title}
      // The other kinds' bodies describe a state that may have changed since.
      detail={kind === 'borrowing_edited' ? body : undefined}
      dateTime={createdAt}
      readUntilMs={readUntilMs}
      onPress={handlePress}
    />
  );
});
