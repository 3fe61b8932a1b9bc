import type { ReactElement } from 'react';

import { getErrorCode } from '../../api/ApiError';
import { getFirstName } from '../../domain/names';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsOnApp,
  selectSentLinkRequest,
} from '../../store/links/linkSelectors';
import { sendLinkRequest } from '../../store/links/linkThunks';
import type { Friend } from '../../types/api';
import OnlineButton from '../common/OnlineButton';
import { getUnblockConfirmation } from './linkConfirmations';
import RequestedButton from './RequestedButton';
import { runLinkAction } from './runLinkAction';
import { useLinkDialog } from './useLinkDialog';

interface LinkButtonProps {
  friend: Friend;
}

/** Renders nothing unless `friend` is an unlinked member. */
export default function LinkButton({
  friend,
}: LinkButtonProps): ReactElement | null {
  const dispatch = useAppDispatch();
  const isOnApp = useAppSelector(state => selectIsOnApp(state, friend.id));
  const request = useAppSelector(state =>
    selectSentLinkRequest(state, friend.id),
  );
  const { openDialog, dialog } = useLinkDialog();

  async function requestLink(): Promise<string | null> {
    try {
      const { status } = await dispatch(sendLinkRequest(friend));
      const firstName = getFirstName(friend.name);
      return status === 'accepted'
        ? `You and ${firstName} are linked`
        : `Request sent to ${firstName}`;
    } catch (error) {
      if (getErrorCode(error) !== 'member_blocked') {
        throw error;
      }
      openDialog(getUnblockConfirmation(friend));
      return null;
    }
  }

  if (!isOnApp) {
    return null;
  }

  return (
    <>
      {request ? (
        <RequestedButton friend={friend} requestId={request.id} />
      ) : (
        <OnlineButton
          label="Link"
          accessibilityLabel={`Link with ${friend.name}`}
          size="small"
          onPress={() => runLinkAction(requestLink)}
        />
      )}
      {dialog}
    </>
  );
}
