import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';

import { getFirstName } from '../../domain/names';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import type { LoveRecValues } from '../../store/loveRecs/loveRecThunks';
import PickerRow from '../common/PickerRow';
import RowGroup from '../common/RowGroup';
import SwitchRow from '../common/SwitchRow';
import FriendPickerRow from '../friends/FriendPickerRow';
import { CATEGORY_ICONS, CATEGORY_OPTIONS } from './loveRecOptions';

interface LoveRecDetailRowsProps {
  control: Control<LoveRecValues>;
  /** The stored record is shared, whatever the switch shows. */
  isStoredShared: boolean;
}

function getSharingDescription(
  isShared: boolean,
  isStoredShared: boolean,
): string {
  if (isShared) {
    return 'They get a copy, with your note.';
  }
  return isStoredShared
    ? 'They keep their copy, unlinked.'
    : 'Only you can see it.';
}

/** The category, friend and Share switch of the form. */
export default function LoveRecDetailRows({
  control,
  isStoredShared,
}: LoveRecDetailRowsProps): ReactElement {
  const category = useController({ control, name: 'category' }).field;
  const friendId = useController({ control, name: 'friendId' });
  const sharing = useController({ control, name: 'isShared' }).field;
  const friend = useAppSelector(state =>
    selectFriendById(state, friendId.field.value),
  );

  // Consent to share with one friend does not extend to another.
  function handleFriendChange(selectedId: string): void {
    if (selectedId !== friendId.field.value) {
      friendId.field.onChange(selectedId);
      sharing.onChange(false);
    }
  }

  return (
    <RowGroup>
      <PickerRow
        icon={CATEGORY_ICONS[category.value].icon}
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category.value}
        onChange={category.onChange}
      />
      <FriendPickerRow
        friendId={friendId.field.value || null}
        error={friendId.fieldState.error?.message}
        isDisabled={isStoredShared}
        onChange={handleFriendChange}
      />
      {friend?.linkedUserId && (
        <SwitchRow
          icon={Link2}
          label={`Share with ${getFirstName(friend.name)}`}
          description={getSharingDescription(sharing.value, isStoredShared)}
          value={sharing.value}
          onChange={sharing.onChange}
        />
      )}
    </RowGroup>
  );
}
