import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLastContact } from '../../domain/contacts';
import { selectToday } from '../../store/device/deviceSelectors';
import type { FriendSummary } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import Touchable from '../common/Touchable';
import ContactButtons from '../contacts/ContactButtons';
import { useContactLog } from '../contacts/useContactLog';
import DueSummaryText from './DueSummaryText';
import type { ReachOutActions } from './useReachOutActions';

interface DueFriendCardProps {
  summary: FriendSummary;
  actions: ReachOutActions;
}

export default memo(function DueFriendCard({
  summary: { friend, dueState, latestContact },
  actions,
}: DueFriendCardProps): ReactElement {
  const today = useAppSelector(selectToday);
  const lastNote = useContactLog(friend.id).connects[0]?.note;

  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => actions.openFriend(friend)}
        style={styles.summary}
      >
        <View style={styles.identity}>
          <Avatar id={friend.id} name={friend.name} size={48} />
          <View style={styles.names}>
            <AppText variant="headline" numberOfLines={2} style={styles.name}>
              {friend.name}
            </AppText>
            <DueSummaryText friend={friend} dueState={dueState} />
          </View>
        </View>
        {latestContact && (
          <View style={styles.lastContact}>
            <AppText variant="caption" color="textSecondary">
              {formatLastContact(latestContact, today)}
            </AppText>
            {lastNote ? (
              <AppText numberOfLines={3} style={styles.note}>
                {lastNote}
              </AppText>
            ) : null}
          </View>
        )}
      </Touchable>
      <ContactButtons
        friend={friend}
        onLog={() => actions.openLogSheet(friend)}
        onSnooze={() => actions.openSnoozeSheet(friend)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { gap: 14 },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  // Keeps a right-to-left name beside its avatar.
  name: { alignSelf: 'flex-start', maxWidth: '100%' },
  lastContact: { gap: 2 },
  note: { fontSize: 14 },
});
