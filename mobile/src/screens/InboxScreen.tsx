import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { OFFLINE_MESSAGE } from '../api/errorMessages';
import Banner from '../components/common/Banner';
import Hint from '../components/common/Hint';
import LargeHeader from '../components/common/LargeHeader';
import Screen from '../components/common/Screen';
import SectionHeader from '../components/common/SectionHeader';
import EmptyInboxState from '../components/inbox/EmptyInboxState';
import InboxItem from '../components/inbox/InboxItem';
import { useInboxSections } from '../components/inbox/useInboxSections';
import { useInboxVisit } from '../components/inbox/useInboxVisit';
import FirstSyncState from '../components/sync/FirstSyncState';
import { useListProps } from '../hooks/useListProps';
import { selectIsOnline } from '../store/device/deviceSelectors';
import { useAppSelector } from '../store/hooks';
import { selectIsFirstSyncComplete } from '../store/sync/syncSelectors';

export default function InboxScreen(): ReactElement {
  const listProps = useListProps();
  const isOnline = useAppSelector(selectIsOnline);
  const isFirstSyncComplete = useAppSelector(selectIsFirstSyncComplete);
  const readUntilMs = useInboxVisit();
  const sections = useInboxSections(readUntilMs);

  const offlineBanner = (
    <Banner
      icon={CloudOff}
      tone="neutral"
      title={OFFLINE_MESSAGE}
      message="You can answer, and see what’s new, once you’re back online."
    />
  );

  return (
    <Screen isScrollable={false} header={<LargeHeader title="Inbox" />}>
      <SectionList
        {...listProps}
        sections={isFirstSyncComplete ? sections : []}
        keyExtractor={event => event.record.id}
        stickySectionHeadersEnabled={false}
        renderSectionHeader={({ section }) => (
          <SectionHeader title={section.title} action={section.action} />
        )}
        renderItem={({ item, index }) => (
          <InboxItem
            event={item}
            isFirst={index === 0}
            readUntilMs={readUntilMs}
          />
        )}
        renderSectionFooter={({ section }) =>
          section.footnote ? <Hint text={section.footnote} isCentered /> : null
        }
        ListHeaderComponent={
          isFirstSyncComplete && !isOnline ? offlineBanner : null
        }
        ListEmptyComponent={
          isFirstSyncComplete ? EmptyInboxState : FirstSyncState
        }
      />
    </Screen>
  );
}
