import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppSelector } from '../../store/hooks';
import { selectUnlinkedFriendByPhone } from '../../store/links/linkSelectors';
import { spacing } from '../../theme/metrics';
import type { Friend, LinkRequest } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import MenuSheet from '../common/MenuSheet';
import { useEventText } from '../inbox/useEventText';
import { getBlockConfirmation } from './linkConfirmations';
import LinkRequestActions from './LinkRequestActions';
import { useLinkDialog } from './useLinkDialog';

interface LinkRequestCardProps {
  request: LinkRequest;
}

/** The sender chooses `senderName` freely, so a different saved name is shown too. */
function describeMatch(friend: Friend | undefined, senderName: string): string {
  if (!friend) {
    return 'not in your friends';
  }
  return friend.name === senderName
    ? 'in your friends'
    : `in your friends as ${friend.name}`;
}

export default memo(function LinkRequestCard({
  request,
}: LinkRequestCardProps): ReactElement {
  const { fromUserId, fromDisplayName, fromPhone } = request;
  const friend = useAppSelector(state =>
    selectUnlinkedFriendByPhone(state, fromPhone),
  );
  const { title, body } = useEventText({
    entity: 'linkRequest',
    record: request,
  });
  const { createMenuItem, dialog } = useLinkDialog();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  const blockConfirmation = getBlockConfirmation({
    userId: fromUserId,
    name: fromDisplayName,
    isLinked: false,
  });

  return (
    <Card>
      <View style={styles.summary}>
        <Avatar id={friend?.id ?? fromUserId} name={fromDisplayName} />
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {body} · {describeMatch(friend, fromDisplayName)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            Your notes always stay private.
          </AppText>
        </View>
        <View style={styles.menuButton}>
          <IconButton
            icon={Ellipsis}
            label={`More options for ${fromDisplayName}`}
            color="textSecondary"
            onPress={() => setIsMenuVisible(true)}
          />
        </View>
      </View>
      <LinkRequestActions request={request} matchingFriend={friend} />
      <MenuSheet
        isVisible={isMenuVisible}
        title={fromDisplayName}
        items={[createMenuItem(Ban, blockConfirmation)]}
        onClose={() => setIsMenuVisible(false)}
      />
      {dialog}
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.md,
  },
  texts: { flex: 1 },
  // Leaves room for the menu button.
  title: { marginRight: spacing.xl + spacing.xs, marginBottom: 2 },
  menuButton: { position: 'absolute', top: -spacing.md, right: -spacing.sm },
});
