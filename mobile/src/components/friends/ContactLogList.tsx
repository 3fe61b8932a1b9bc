import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useMemo, type ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import { getDateParts } from '../../domain/calendarDate';
import { groupBy } from '../../domain/collections';
import { getFirstName } from '../../domain/names';
import { formatCount } from '../../domain/text';
import { useListProps } from '../../hooks/useListProps';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ErrorState from '../common/ErrorState';
import ListRow from '../common/ListRow';
import LoadingState from '../common/LoadingState';
import SectionHeader from '../common/SectionHeader';
import type { ContactTarget } from '../contacts/useContactForm';
import { useContactLog } from '../contacts/useContactLog';
import ContactRow from './ContactRow';

const NOTE_LINE_COUNT = 4;

interface ContactLogListProps {
  friend: Friend;
  onOpenSheet: (target: ContactTarget) => void;
}

export default function ContactLogList({
  friend,
  onOpenSheet,
}: ContactLogListProps): ReactElement {
  const listProps = useListProps();
  const { status, connects, totalCount, hasMore, loadMore } = useContactLog(
    friend.id,
  );
  const sections = useMemo(
    () =>
      Array.from(
        groupBy(connects, connect =>
          String(getDateParts(connect.localDate).year),
        ),
        ([key, data]) => ({ key, data }),
      ),
    [connects],
  );

  function renderStatus(): ReactElement | null {
    if (status === 'failed') {
      return (
        <ErrorState
          message="Your notes are safe, but they couldn’t be opened."
          onRetry={loadMore}
        />
      );
    }
    if (status === 'loading' || hasMore) {
      return <LoadingState />;
    }
    if (totalCount > 0) {
      return null;
    }
    return (
      <EmptyState
        icon={NotebookPen}
        title="Nothing logged yet"
        message={`Your calls, messages and meet-ups with ${getFirstName(friend.name)} collect here.`}
        action={{
          label: 'Log contact',
          onPress: () => onOpenSheet({ friendId: friend.id }),
        }}
      />
    );
  }

  const header = (
    <Card style={styles.header}>
      <ListRow
        title={friend.name}
        subtitle={formatCount(totalCount, 'catch-up')}
        leading={<Avatar id={friend.id} name={friend.name} />}
      />
    </Card>
  );

  return (
    <SectionList
      {...listProps}
      sections={sections}
      keyExtractor={connect => connect.id}
      renderItem={({ item }) => (
        <ContactRow
          connect={item}
          noteLineCount={NOTE_LINE_COUNT}
          isYearHidden
          onPress={onOpenSheet}
        />
      )}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.key} />
      )}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={totalCount > 0 ? header : null}
      ListFooterComponent={renderStatus()}
      ListFooterComponentStyle={styles.status}
      initialNumToRender={24}
      onEndReached={hasMore && status === 'loaded' ? loadMore : undefined}
    />
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, paddingVertical: spacing.xs },
  status: { flexGrow: 1 },
});
