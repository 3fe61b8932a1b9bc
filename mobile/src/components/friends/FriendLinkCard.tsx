import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getFirstName } from '../../domain/names';
import { useAppSelector } from '../../store/hooks';
import { selectIsOnApp } from '../../store/links/linkSelectors';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import LinkButton from '../links/LinkButton';

interface FriendLinkCardProps {
  friend: Friend;
}

/** Renders nothing unless `friend` is an unlinked member. */
export default function FriendLinkCard({
  friend,
}: FriendLinkCardProps): ReactElement | null {
  const isOnApp = useAppSelector(state => selectIsOnApp(state, friend.id));

  if (!isOnApp) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <ListRow
        title={`${getFirstName(friend.name)} is on Fondly`}
        subtitle="Link to share birthdays and hugs."
        subtitleLineCount={3}
        action={<LinkButton friend={friend} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
});
