import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReceivedEvent } from '../../domain/receivedEvents';
import ProposalCard from '../borrowings/ProposalCard';
import LinkRequestCard from '../links/LinkRequestCard';
import GestureRow from './GestureRow';
import UpdateRow from './UpdateRow';

interface InboxItemProps {
  event: ReceivedEvent;
  readUntilMs: number;
}

export default function InboxItem({
  event: { entity, record },
  readUntilMs,
}: InboxItemProps): ReactElement {
  switch (entity) {
    case 'linkRequest':
      return (
        <View style={styles.card}>
          <LinkRequestCard request={record} />
        </View>
      );
    case 'borrowing':
      return (
        <View style={styles.card}>
          <ProposalCard borrowing={record} />
        </View>
      );
    case 'gesture':
      return <GestureRow gesture={record} readUntilMs={readUntilMs} />;
    case 'inboxNotification':
      return <UpdateRow notification={record} readUntilMs={readUntilMs} />;
  }
}

const styles = StyleSheet.create({
  card: { marginBottom: 10 },
});
