import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getFirstName } from '../../domain/names';
import { usePlatform } from '../../hooks/usePlatform';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUnlinkedFriends } from '../../store/links/linkSelectors';
import {
  acceptLinkRequest,
  declineLinkRequest,
} from '../../store/links/linkThunks';
import type { Friend, LinkRequest } from '../../types/api';
import OnlineButton from '../common/OnlineButton';
import AnswerButtonRow from '../inbox/AnswerButtonRow';
import FriendChoiceSheet from './FriendChoiceSheet';
import { runLinkAction } from './runLinkAction';

interface LinkRequestActionsProps {
  request: LinkRequest;
  /** The unlinked friend who has the sender's phone number. */
  matchingFriend: Friend | undefined;
}

export default function LinkRequestActions({
  request,
  matchingFriend,
}: LinkRequestActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const unlinkedFriends = useAppSelector(selectUnlinkedFriends);
  const [isChoiceVisible, setIsChoiceVisible] = useState(false);
  const [pendingAnswer, setPendingAnswer] = useState<
    'accept' | 'decline' | null
  >(null);

  const senderName = request.fromDisplayName;
  const needsChoice = !matchingFriend && unlinkedFriends.length > 0;

  async function handleAccept(friend?: Friend): Promise<void> {
    setIsChoiceVisible(false);
    setPendingAnswer('accept');
    await runLinkAction(async () => {
      await dispatch(acceptLinkRequest(request.id, friend?.id));
      haptics.trigger('success');
      return `You and ${getFirstName(friend?.name ?? senderName)} are linked`;
    });
    setPendingAnswer(null);
  }

  async function handleDecline(): Promise<void> {
    setPendingAnswer('decline');
    await runLinkAction(async () => {
      await dispatch(declineLinkRequest(request.id));
      return `Declined. We won’t tell ${getFirstName(senderName)}.`;
    });
    setPendingAnswer(null);
  }

  return (
    <View>
      <AnswerButtonRow>
        <OnlineButton
          label="Accept"
          accessibilityLabel={`Accept ${senderName}`}
          size="medium"
          isLoading={pendingAnswer === 'accept'}
          isDisabled={pendingAnswer === 'decline'}
          style={styles.button}
          onPress={() =>
            needsChoice
              ? setIsChoiceVisible(true)
              : handleAccept(matchingFriend)
          }
        />
        <OnlineButton
          label="Decline"
          accessibilityLabel={`Decline ${senderName}`}
          variant="secondary"
          size="medium"
          isDisabled={pendingAnswer === 'accept'}
          style={styles.button}
          onPress={handleDecline}
        />
      </AnswerButtonRow>
      {needsChoice && (
        <FriendChoiceSheet
          request={request}
          friends={unlinkedFriends}
          isVisible={isChoiceVisible}
          onSelect={handleAccept}
          onClose={() => setIsChoiceVisible(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
