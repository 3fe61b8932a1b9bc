import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ReceivedEvent } from '../../domain/receivedEvents';
import ProposalCard from '../borrowings/ProposalCard';
import LinkRequestCard from '../links/LinkRequestCard';
import GestureRow from './GestureRow';
import UpdateRow from './UpdateRow';

interface InboxItemProps {
  event: ReceivedEvent;
  isFirst: boolean;
  readUntilMs: number;
}

export default function InboxItem({
  event: { entity, record },
  isFirst,
  readUntilMs,
}: InboxItemProps): ReactElement {
  switch (entity) {
    case 'linkRequest':
      return (
        <View style={!isFirst && styles.gap}>
          <LinkRequestCard request={record} />
        </View>
      );
    case 'borrowing':
      return (
        <View style={!isFirst && styles.gap}>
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
  gap: { marginTop: 10 },
});
