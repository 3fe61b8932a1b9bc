import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Clock from 'lucide-react-native/icons/clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { isDue } from '../../domain/dueDates';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import IconButton from '../common/IconButton';
import MenuSheet, { type MenuItem } from '../common/MenuSheet';
import { useLinkMenu } from '../links/useLinkMenu';
import SnoozeSheet from './SnoozeSheet';
import { useFriendDeletion } from './useFriendDeletion';
import { useFriendStatus } from './useFriendStatus';

interface FriendMenuProps {
  summary: FriendSummary;
}

export default function FriendMenu({ summary }: FriendMenuProps): ReactElement {
  const { friend, dueState } = summary;
  const [openSheet, setOpenSheet] = useState<'menu' | 'snooze' | null>(null);
  const { archiveFriend, unarchiveFriend } = useFriendStatus(friend);
  const { openDeleteDialog, deleteDialog } = useFriendDeletion(friend);
  const linkMenu = useLinkMenu(friend);

  const snoozeItem = {
    icon: Clock,
    label: 'Snooze',
    onPress: () => setOpenSheet('snooze'),
  };
  const items: MenuItem[] = [
    ...(isDue(dueState) ? [snoozeItem] : []),
    friend.archivedAt === null
      ? {
          icon: Archive,
          label: 'Archive',
          description: 'Stops reminders and keeps the history',
          onPress: archiveFriend,
        }
      : { icon: ArchiveRestore, label: 'Unarchive', onPress: unarchiveFriend },
    ...linkMenu.menuItems,
    {
      icon: Trash,
      label: 'Delete friend',
      isDestructive: true,
      onPress: openDeleteDialog,
    },
  ];

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="More"
        onPress={() => setOpenSheet('menu')}
      />
      <MenuSheet
        isVisible={openSheet === 'menu'}
        title={friend.name}
        items={items}
        onClose={() => setOpenSheet(null)}
      />
      <SnoozeSheet
        friend={friend}
        isVisible={openSheet === 'snooze'}
        onClose={() => setOpenSheet(null)}
      />
      {linkMenu.dialog}
      {deleteDialog}
    </>
  );
}
