import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FriendSummary } from '../../store/friends/friendSelectors';
import { spacing } from '../../theme/metrics';
import FriendBorrowingsSection from '../borrowings/FriendBorrowingsSection';
import ContactActions from '../contacts/ContactActions';
import LogPromptBanner from '../contacts/LogPromptBanner';
import { useContactLog } from '../contacts/useContactLog';
import FriendDatesSection from '../dates/FriendDatesSection';
import GestureButtons from '../gestures/GestureButtons';
import FriendLoveRecsSection from '../loveRecs/FriendLoveRecsSection';
import FriendFigures from './FriendFigures';
import FriendHeading from './FriendHeading';
import FriendLinkCard from './FriendLinkCard';
import FriendStatusBanner from './FriendStatusBanner';
import LatestContactsSection from './LatestContactsSection';

interface FriendProfileProps {
  summary: FriendSummary;
}

/** The scrolling content of the Friend page. */
export default function FriendProfile({
  summary,
}: FriendProfileProps): ReactElement {
  const { friend } = summary;
  const contactLog = useContactLog(friend.id);

  return (
    <>
      <View style={styles.overview}>
        <FriendHeading summary={summary} />
        <FriendFigures
          summary={summary}
          contactCount={
            contactLog.status === 'loaded' ? contactLog.totalCount : null
          }
        />
      </View>
      <View style={styles.actions}>
        <ContactActions friend={friend} />
        <LogPromptBanner />
        <GestureButtons friend={friend} />
        <FriendStatusBanner summary={summary} />
        <FriendLinkCard friend={friend} />
      </View>
      <FriendDatesSection friend={friend} />
      <LatestContactsSection friendId={friend.id} contactLog={contactLog} />
      <FriendBorrowingsSection friend={friend} />
      <FriendLoveRecsSection friend={friend} />
    </>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, marginBottom: spacing.lg },
  actions: { gap: 10 },
});
