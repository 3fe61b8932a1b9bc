import partition from 'es-toolkit/compat/partition';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactElement } from 'react';

import { getFirstName } from '../../domain/names';
import { formatPhone } from '../../domain/phone';
import { foldText } from '../../domain/text';
import type { Friend, LinkRequest } from '../../types/api';
import Avatar from '../common/Avatar';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SearchSheet from '../common/SearchSheet';

interface FriendChoiceSheetProps {
  request: LinkRequest;
  friends: readonly Friend[];
  isVisible: boolean;
  /** Gets no friend for "New friend". */
  onSelect: (friend?: Friend) => void;
  onClose: () => void;
}

/** Friends with the sender's first name are listed first. */
export default function FriendChoiceSheet({
  request,
  friends,
  isVisible,
  onSelect,
  onClose,
}: FriendChoiceSheetProps): ReactElement {
  const senderName = foldText(getFirstName(request.fromDisplayName));
  const hasSenderName = (friend: Friend) =>
    foldText(getFirstName(friend.name)) === senderName;

  return (
    <SearchSheet
      isVisible={isVisible}
      title="Which friend is this?"
      searchPlaceholder="Search your friends"
      items={partition(friends, hasSenderName).flat()}
      getKey={friend => friend.id}
      getSearchText={friend => friend.name}
      renderHeader={() => (
        <ListRow
          title="New friend"
          subtitle={`Add ${request.fromDisplayName} to your list`}
          subtitleLineCount={2}
          leading={<IconTile icon={UserRoundPlus} />}
          onPress={() => onSelect()}
        />
      )}
      renderItem={friend => (
        <ListRow
          title={friend.name}
          subtitle={
            friend.phone ? formatPhone(friend.phone) : 'No number saved'
          }
          leading={<Avatar id={friend.id} name={friend.name} />}
          onPress={() => onSelect(friend)}
        />
      )}
      onClose={onClose}
    />
  );
}
