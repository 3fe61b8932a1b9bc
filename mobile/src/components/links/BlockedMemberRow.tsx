import type { ReactElement } from 'react';

import { getLocalDate } from '../../domain/calendarDate';
import { formatShortDate } from '../../domain/dateText';
import { getFirstName } from '../../domain/names';
import { selectToday } from '../../store/device/deviceSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { unblockMember } from '../../store/links/linkThunks';
import type { Block } from '../../types/api';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import OnlineButton from '../common/OnlineButton';
import { runLinkAction } from './runLinkAction';

interface BlockedMemberRowProps {
  block: Block;
  onUnblocked: () => void;
}

export default function BlockedMemberRow({
  block: { userId, displayName, createdAt },
  onUnblocked,
}: BlockedMemberRowProps): ReactElement {
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);

  function handleUnblock(): Promise<void> {
    return runLinkAction(async () => {
      await dispatch(unblockMember(userId));
      onUnblocked();
      return `${getFirstName(displayName)} can ask to link again`;
    });
  }

  return (
    <ListRow
      title={displayName}
      subtitle={`Blocked ${formatShortDate(getLocalDate(new Date(createdAt)), today)}`}
      leading={<Avatar id={userId} name={displayName} />}
      action={
        <OnlineButton
          label="Unblock"
          accessibilityLabel={`Unblock ${displayName}`}
          variant="secondary"
          size="small"
          onPress={handleUnblock}
        />
      }
    />
  );
}
