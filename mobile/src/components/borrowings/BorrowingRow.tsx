import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';

import { formatBorrowingDate, isPastDue } from '../../domain/borrowingList';
import {
  formatBorrowingParty,
  formatBorrowingTitle,
} from '../../domain/borrowings';
import { getSharingState } from '../../domain/borrowingSharing';
import { LEFT_TO_RIGHT_MARK, NO_BREAK_SPACE } from '../../domain/text';
import { usePlatform } from '../../hooks/usePlatform';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Borrowing } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import {
  DIRECTION_LABELS,
  DIRECTION_TONES,
  BORROWING_KIND_ICONS,
} from './borrowingDisplay';
import { SHARING_DISPLAYS } from './sharingDisplay';

interface BorrowingRowProps {
  borrowing: Borrowing;
  /** The Friend page names the friend already, and mixes open and returned borrowings. */
  isOnFriendPage?: boolean;
  action?: ReactNode;
}

export default memo(function BorrowingRow({
  borrowing,
  isOnFriendPage = false,
  action,
}: BorrowingRowProps): ReactElement {
  const { id, friendId, direction, kind, status } = borrowing;
  const navigation = useNavigation();
  const { locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state => selectFriendName(state, friendId));

  const isReturned = status === 'returned';
  const title = formatBorrowingTitle(borrowing, locale.getNumberSeparators());
  const party = isOnFriendPage
    ? DIRECTION_LABELS[direction]
    : formatBorrowingParty(direction, friendName);
  const dateText =
    isOnFriendPage && isReturned
      ? 'returned'
      : formatBorrowingDate(borrowing, today);
  const { badgeLabel, icon, tone } =
    SHARING_DISPLAYS[getSharingState(borrowing)];
  const badge = badgeLabel && (
    <Badge label={badgeLabel} icon={icon} tone={tone} />
  );

  // LEFT_TO_RIGHT_MARK separates the day of the month from a right-to-left name.
  return (
    <ListRow
      title={title}
      subtitle={
        <>
          {`${party}${LEFT_TO_RIGHT_MARK} · `}
          <AppText
            variant="footnote"
            color={isPastDue(borrowing, today) ? 'danger' : 'textSecondary'}
          >
            {dateText.replaceAll(' ', NO_BREAK_SPACE)}
          </AppText>
        </>
      }
      subtitleLineCount={3}
      accessibilityLabel={[title, party, dateText, badgeLabel]
        .filter(Boolean)
        .join(', ')}
      leading={
        isOnFriendPage ? (
          <IconTile
            icon={BORROWING_KIND_ICONS[kind]}
            tone={isReturned ? 'neutral' : DIRECTION_TONES[direction]}
          />
        ) : (
          <Avatar id={friendId} name={friendName} />
        )
      }
      badge={action ? badge : null}
      trailing={action ? null : badge}
      action={action}
      onPress={() => navigation.navigate('BorrowingEdit', { borrowingId: id })}
    />
  );
});
