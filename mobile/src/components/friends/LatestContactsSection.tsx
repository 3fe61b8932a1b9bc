import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import EmptySectionRow from '../common/EmptySectionRow';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import SectionHeader from '../common/SectionHeader';
import type { ContactLog } from '../contacts/useContactLog';
import { useLogContactSheet } from '../contacts/useLogContactSheet';
import ContactRow from './ContactRow';

const ROW_COUNT = 2;

interface LatestContactsSectionProps {
  friendId: string;
  contactLog: ContactLog;
}

export default function LatestContactsSection({
  friendId,
  contactLog,
}: LatestContactsSectionProps): ReactElement {
  const navigation = useNavigation();
  const { openLogSheet, logSheet } = useLogContactSheet();

  const { status, connects, totalCount, loadMore } = contactLog;
  const seeAll = {
    label: 'See all',
    onPress: () => navigation.navigate('ContactLog', { friendId }),
  };

  return (
    <View>
      <SectionHeader
        title="Contact log"
        action={totalCount > 0 ? seeAll : undefined}
      />
      {connects.slice(0, ROW_COUNT).map(connect => (
        <ContactRow
          key={connect.id}
          connect={connect}
          noteLineCount={1}
          onPress={openLogSheet}
        />
      ))}
      {status === 'loaded' && totalCount === 0 && (
        <EmptySectionRow
          icon={NotebookPen}
          title="When did you last catch up?"
          message="Log it, even if it was a while ago."
          onPress={() => openLogSheet({ friendId })}
        />
      )}
      {status === 'failed' && (
        <ListRow
          title="The log didn’t load"
          subtitle="Tap to try again."
          leading={<IconTile icon={CircleAlert} tone="danger" />}
          onPress={loadMore}
        />
      )}
      {logSheet}
    </View>
  );
}
