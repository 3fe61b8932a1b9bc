import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import Hint from '../components/common/Hint';
import LoadingState from '../components/common/LoadingState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import BlockedMemberRow from '../components/links/BlockedMemberRow';
import { useListProps } from '../hooks/useListProps';
import { useServerList } from '../hooks/useServerList';
import { fetchBlocks } from '../store/links/linkThunks';
import type { RootStackScreenProps } from '../types/navigation';

export default function BlockedMembersScreen({
  navigation,
}: RootStackScreenProps<'BlockedMembers'>): ReactElement {
  const listProps = useListProps();
  const {
    items: blocks,
    error,
    reload,
    removeItems,
  } = useServerList(fetchBlocks);

  function renderEmptyList(): ReactElement {
    if (blocks) {
      return (
        <EmptyState
          icon={ShieldCheck}
          tone="success"
          title="Nobody is blocked"
          message="You can block someone from their link request, or from the menu on a linked friend’s page."
          action={{ label: 'Done', onPress: () => navigation.goBack() }}
        />
      );
    }
    return error ? (
      <ErrorState message={getErrorMessage(error)} onRetry={reload} />
    ) : (
      <LoadingState />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title="Blocked members" />}
    >
      <FlatList
        {...listProps}
        data={blocks}
        keyExtractor={block => block.userId}
        renderItem={({ item }) => (
          <BlockedMemberRow
            block={item}
            onUnblocked={() =>
              removeItems(block => block.userId === item.userId)
            }
          />
        )}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          blocks?.length ? (
            <Hint
              icon={ShieldCheck}
              text="Their link requests don’t reach you, and we never tell them. Unblocking doesn’t link you again."
            />
          ) : null
        }
      />
    </Screen>
  );
}
