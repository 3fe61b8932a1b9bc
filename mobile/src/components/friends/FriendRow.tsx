import { memo, type ReactElement } from 'react';

import type { FriendSummary } from '../../store/friends/friendSelectors';
import Avatar from '../common/Avatar';
import ListRow from '../common/ListRow';
import LinkBadge from '../links/LinkBadge';
import LinkButton from '../links/LinkButton';
import DueStatusText from './DueStatusText';
import NoteExcerptText from './NoteExcerptText';
import type { MatchedNote } from './useFriendSearch';

interface FriendRowProps {
  summary: FriendSummary;
  /** Shown instead of the due status when a search matched this note. */
  noteMatch?: MatchedNote;
  onPress: (friendId: string) => void;
}

export default memo(function FriendRow({
  summary,
  noteMatch,
  onPress,
}: FriendRowProps): ReactElement {
  const { friend, dueState } = summary;

  return (
    <ListRow
      title={friend.name}
      subtitle={
        noteMatch ? (
          <NoteExcerptText {...noteMatch} />
        ) : (
          <DueStatusText dueState={dueState} />
        )
      }
      subtitleLineCount={noteMatch ? 2 : 1}
      leading={
        <Avatar
          id={friend.id}
          name={friend.name}
          progress={dueState.progress}
          isOverdue={dueState.status === 'overdue'}
        />
      }
      badge={<LinkBadge friend={friend} />}
      action={<LinkButton friend={friend} />}
      onPress={() => onPress(friend.id)}
    />
  );
});
