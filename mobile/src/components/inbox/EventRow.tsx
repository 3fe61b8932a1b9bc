import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { formatTimeAgo } from '../../domain/dateText';
import { selectNowMs } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import type { Tone } from '../../theme/colors';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

interface EventRowProps {
  friendId: string;
  title: string;
  detail?: string;
  dateTime: string;
  readUntilMs: number;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
}

export default function EventRow({
  friendId,
  title,
  detail,
  dateTime,
  readUntilMs,
  icon,
  tone,
  onPress,
}: EventRowProps): ReactElement {
  const friendName = useAppSelector(state => selectFriendName(state, friendId));
  const timeAgo = useAppSelector(state =>
    formatTimeAgo(dateTime, new Date(selectNowMs(state))),
  );

  const isUnread = Date.parse(dateTime) > readUntilMs;

  return (
    <ListRow
      title={title}
      titleLineCount={2}
      subtitle={
        <>
          {isUnread && (
            <AppText variant="label" color="accentText">
              New ·{' '}
            </AppText>
          )}
          {detail ? `${timeAgo} · ${detail}` : timeAgo}
        </>
      }
      subtitleLineCount={6}
      leading={<Avatar id={friendId} name={friendName} />}
      trailing={<IconTile icon={icon} tone={tone} />}
      onPress={onPress}
    />
  );
}
