import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import { useEventText } from '../inbox/useEventText';
import ProposalActions from './ProposalActions';

interface ProposalCardProps {
  borrowing: Borrowing;
}

export default function ProposalCard({
  borrowing,
}: ProposalCardProps): ReactElement {
  const { id, friendId, note, status } = borrowing;
  const navigation = useNavigation();
  const friendName = useAppSelector(state => selectFriendName(state, friendId));
  const { title, body } = useEventText({
    entity: 'borrowing',
    record: borrowing,
  });

  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint="Shows the details"
        onPress={() =>
          navigation.navigate('BorrowingEdit', { borrowingId: id })
        }
        style={styles.summary}
      >
        <Avatar id={friendId} name={friendName} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {status === 'returned' ? `${body} · returned` : body}
          </AppText>
          {note !== '' && (
            <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
              {note}
            </AppText>
          )}
        </View>
      </Touchable>
      <ProposalActions proposal={borrowing} size="medium" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
