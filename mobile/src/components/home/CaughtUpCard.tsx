import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { selectNextDueFriend } from '../../store/home/homeSelectors';
import { useAppSelector } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import type { Friend } from '../../types/api';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import DueSummaryText from './DueSummaryText';
import StatusCard from './StatusCard';

interface CaughtUpCardProps {
  onFriendPress: (friend: Friend) => void;
}

export default function CaughtUpCard({
  onFriendPress,
}: CaughtUpCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const next = useAppSelector(selectNextDueFriend);

  return (
    <StatusCard
      icon={CheckCheck}
      tone="success"
      title="All caught up"
      message={
        next
          ? 'Nobody is due today. Enjoy the quiet.'
          : 'None of your friends has reach-out reminders on.'
      }
    >
      {next && (
        <View style={styles.next}>
          <AppText variant="label" color="textSecondary">
            Up next
          </AppText>
          <ListRow
            title={next.friend.name}
            subtitle={
              <DueSummaryText friend={next.friend} dueState={next.dueState} />
            }
            subtitleLineCount={2}
            leading={<Avatar id={next.friend.id} name={next.friend.name} />}
            trailing={<Icon icon={ChevronRight} color="textSecondary" />}
            onPress={() => onFriendPress(next.friend)}
          />
        </View>
      )}
    </StatusCard>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    next: {
      alignSelf: 'stretch',
      marginTop: spacing.xs,
      marginBottom: -spacing.sm,
      paddingTop: spacing.md,
      borderTopWidth: 1,
      borderTopColor: colors.separator,
    },
  });
