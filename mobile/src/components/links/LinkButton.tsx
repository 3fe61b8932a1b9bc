import type { ReactElement } from 'react';

import { getFirstName } from '../../domain/names';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  selectIsOnApp,
  selectSentLinkRequest,
} from '../../store/links/linkSelectors';
import { sendLinkRequest } from '../../store/links/linkThunks';
import type { Friend } from '../../types/api';
import OnlineButton from '../common/OnlineButton';
import RequestedButton from './RequestedButton';
import { runLinkAction } from './runLinkAction';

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

  function handleLink(): Promise<void> {
    return runLinkAction(async () => {
      const { status } = await dispatch(sendLinkRequest(friend));
      const firstName = getFirstName(friend.name);
      return status === 'accepted'
        ? `You and ${firstName} are linked`
        : `Request sent to ${firstName}`;
    });
  }

  if (!isOnApp) {
    return null;
  }

  if (request) {
    return <RequestedButton friend={friend} requestId={request.id} />;
  }

  return (
    <OnlineButton
      label="Link"
      accessibilityLabel={`Link with ${friend.name}`}
      size="small"
      onPress={handleLink}
    />
  );
}
