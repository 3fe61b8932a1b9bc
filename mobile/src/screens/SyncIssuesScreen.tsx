import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import AppText from '../components/common/AppText';
import ConfirmDialog from '../components/common/ConfirmDialog';
import EmptyState from '../components/common/EmptyState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { useSaveEdit } from '../components/records/useSaveEdit';
import FailedChangeCard from '../components/sync/FailedChangeCard';
import { useListProps } from '../hooks/useListProps';
import { useAppSelector } from '../store/hooks';
import { discardFailedChange } from '../store/sync/failedChangeThunks';
import { selectFailedChanges } from '../store/sync/syncSelectors';
import type { RootStackScreenProps } from '../types/navigation';
import type { FailedChange } from '../types/records';

export default function SyncIssuesScreen({
  navigation,
}: RootStackScreenProps<'SyncIssues'>): ReactElement {
  const saveEdit = useSaveEdit('discardFailedChange');
  const listProps = useListProps();
  const failedChanges = useAppSelector(selectFailedChanges);
  const [changeToDiscard, setChangeToDiscard] = useState<FailedChange | null>(
    null,
  );

  async function handleDiscard(failedChange: FailedChange): Promise<void> {
    await saveEdit(discardFailedChange(failedChange), {
      failureMessage: 'Couldn’t discard it. Try again.',
    });
    setChangeToDiscard(null);
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title="Unsynced changes" />}
    >
      <FlatList
        {...listProps}
        // Android cannot select text in a list that clips its subviews.
        removeClippedSubviews={false}
        data={failedChanges}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => (
          <FailedChangeCard
            failedChange={item}
            onDiscard={setChangeToDiscard}
          />
        )}
        ListHeaderComponent={
          failedChanges.length > 0 ? (
            <AppText color="textSecondary">
              These didn’t reach your account. They stay on this phone until you
              decide.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Nothing to review"
            message="If a change ever can’t be synced, it waits for you here."
            action={{ label: 'Done', onPress: () => navigation.goBack() }}
          />
        }
      />
      <ConfirmDialog
        isVisible={changeToDiscard !== null}
        title="Discard this change?"
        message="This is the only copy of it."
        confirmLabel="Discard change"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => changeToDiscard && handleDiscard(changeToDiscard)}
        onCancel={() => setChangeToDiscard(null)}
      />
    </Screen>
  );
}
