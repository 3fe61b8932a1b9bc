import Cake from 'lucide-react-native/icons/cake';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { SectionList, type SectionListRenderItem } from 'react-native';

import EmptyState from '../components/common/EmptyState';
import IconButton from '../components/common/IconButton';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import SectionHeader from '../components/common/SectionHeader';
import OccurrenceRow from '../components/dates/OccurrenceRow';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import type { MonthSection, Occurrence } from '../domain/specialDates';
import { useListProps } from '../hooks/useListProps';
import { selectMonthSections } from '../store/dates/dateSelectors';
import { useAppSelector } from '../store/hooks';
import type { RootStackScreenProps } from '../types/navigation';

// A section's header and footer each count as one item.
const INITIAL_ITEM_COUNT = 24;

const renderOccurrence: SectionListRenderItem<Occurrence, MonthSection> = ({
  item,
}) => <OccurrenceRow occurrence={item} />;

function renderMonth({ section }: { section: MonthSection }): ReactElement {
  return <SectionHeader title={section.title} />;
}

export default function DatesScreen({
  navigation,
}: RootStackScreenProps<'Dates'>): ReactElement {
  const listProps = useListProps();
  const sections = useAppSelector(selectMonthSections);

  const addAction = {
    label: 'Add date',
    onPress: () => navigation.navigate('DateEdit', {}),
  };

  const header = (
    <NavigationHeader
      title="All dates"
      actions={sections.length > 0 && <IconButton icon={Plus} {...addAction} />}
    />
  );

  if (sections.length === 0) {
    return (
      <Screen header={header}>
        <FirstSyncGate>
          <EmptyState
            icon={Cake}
            tone="warning"
            title="Days worth remembering"
            message="Add a birthday or a friendiversary, and we’ll remind you in good time."
            action={addAction}
          />
        </FirstSyncGate>
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <SectionList
        {...listProps}
        sections={sections}
        keyExtractor={({ visibleDate }) => visibleDate.id}
        renderItem={renderOccurrence}
        renderSectionHeader={renderMonth}
        stickySectionHeadersEnabled={false}
        initialNumToRender={INITIAL_ITEM_COUNT}
      />
    </Screen>
  );
}
