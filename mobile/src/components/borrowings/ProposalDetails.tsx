import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Link2 from 'lucide-react-native/icons/link-2';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDay } from '../../domain/dateText';
import { formatLeadingName, getFirstName } from '../../domain/names';
import { selectToday } from '../../store/device/deviceSelectors';
import { selectFriendName } from '../../store/friends/friendSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Borrowing } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import FieldLabel from '../common/FieldLabel';
import GroupRow from '../common/GroupRow';
import Hint from '../common/Hint';
import NavigationHeader from '../common/NavigationHeader';
import RowGroup from '../common/RowGroup';
import Screen from '../common/Screen';
import { useEventText } from '../inbox/useEventText';
import ProposalActions from './ProposalActions';

interface ProposalDetailsProps {
  proposal: Borrowing;
  onAnswerStart: () => void;
  onAnswerFailed: () => void;
}

/** The read-only screen of an incoming proposal. */
export default function ProposalDetails({
  proposal,
  onAnswerStart,
  onAnswerFailed,
}: ProposalDetailsProps): ReactElement {
  const { friendId, date, dueDate, note, status } = proposal;
  const navigation = useNavigation();
  const today = useAppSelector(selectToday);
  const friendName = useAppSelector(state => selectFriendName(state, friendId));
  const { title } = useEventText({ entity: 'borrowing', record: proposal });

  function handleAnswerEnd(isStored: boolean): void {
    if (!isStored) {
      onAnswerFailed();
    } else if (navigation.isFocused()) {
      // An answer can arrive after the member has closed the screen.
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<NavigationHeader variant="close" title="Is this right?" />}
      footer={
        <ProposalActions
          proposal={proposal}
          size="large"
          onAnswerStart={onAnswerStart}
          onAnswerEnd={handleAnswerEnd}
        />
      }
      contentStyle={styles.content}
    >
      <View style={styles.summary}>
        <Avatar id={friendId} name={friendName} size={76} />
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
      </View>
      <View>
        <RowGroup>
          <GroupRow icon={UserRound} label="Friend" value={friendName} />
          <GroupRow
            icon={Calendar}
            label="Date"
            value={formatDay(date, today)}
          />
          <GroupRow
            icon={CalendarClock}
            label="Due back"
            value={dueDate ? formatDay(dueDate, today) : 'No date'}
          />
          {status === 'returned' && (
            <GroupRow icon={CircleCheck} label="Status" value="Returned" />
          )}
        </RowGroup>
        <Hint
          icon={Link2}
          iconColor="success"
          text="Confirm, and it’s on both your lists. After that, either of you can change it."
        />
      </View>
      {note !== '' && (
        <View>
          <FieldLabel
            label={`${formatLeadingName(getFirstName(friendName))}’s note`}
          />
          <Card>
            <AppText selectable>{note}</AppText>
          </Card>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  summary: {
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
});
