import Ban from 'lucide-react-native/icons/ban';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import type { ReactElement } from 'react';

import { useAppSelector } from '../../store/hooks';
import { selectSentLinkRequest } from '../../store/links/linkSelectors';
import type { Friend } from '../../types/api';
import type { MenuItem } from '../common/MenuSheet';
import {
  getBlockConfirmation,
  getCancelRequestConfirmation,
  getUnlinkConfirmation,
} from './linkConfirmations';
import { useLinkDialog } from './useLinkDialog';

interface LinkMenu {
  menuItems: MenuItem[];
  /** Render it outside the menu's sheet. */
  dialog: ReactElement | null;
}

export function useLinkMenu(friend: Friend): LinkMenu {
  const request = useAppSelector(state =>
    selectSentLinkRequest(state, friend.id),
  );
  const { createMenuItem, dialog } = useLinkDialog();

  function getMenuItems(): MenuItem[] {
    if (friend.linkedUserId !== null) {
      const member = {
        userId: friend.linkedUserId,
        name: friend.name,
        isLinked: true,
      };
      return [
        createMenuItem(Link2Off, getUnlinkConfirmation(friend)),
        createMenuItem(Ban, getBlockConfirmation(member)),
      ];
    }
    return request
      ? [
          createMenuItem(
            Link2Off,
            getCancelRequestConfirmation(friend, request.id),
          ),
        ]
      : [];
  }

  return { menuItems: getMenuItems(), dialog };
}
