import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookHeart from 'lucide-react-native/icons/book-heart';
import Calendar from 'lucide-react-native/icons/calendar';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../domain/dateText';
import {
  formatFailedChangeTitle,
  formatFailureReason,
  formatReapplyLabel,
  getFailedDetails,
} from '../../domain/failedChangeText';
import { UNKNOWN_FRIEND_NAME } from '../../domain/names';
import { usePlatform } from '../../hooks/usePlatform';
import { selectNowMs, selectToday } from '../../store/device/deviceSelectors';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppDispatch, useAppSelector, useAppStore } from '../../store/hooks';
import { selectCanReapply } from '../../store/sync/failedChangeSelectors';
import { reapplyFailedChange } from '../../store/sync/failedChangeThunks';
import { RecordNotFoundError } from '../../sync/localEdits';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import type { FailedChange, WritableEntity } from '../../types/records';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';
import { showErrorToast, showToast } from '../common/showToast';
import { SAVE_FAILED_MESSAGE } from '../records/useSaveEdit';
import FailedDetailRow from './FailedDetailRow';

interface FailedChangeCardProps {
  failedChange: FailedChange;
  onDiscard: (failedChange: FailedChange) => void;
}

const ENTITY_ICONS: Record<WritableEntity, LucideIcon> = {
  friend: UserRound,
  connect: MessageCircle,
  specialDate: Calendar,
  borrowing: ArrowLeftRight,
  loveRec: BookHeart,
};

export default memo(function FailedChangeCard({
  failedChange,
  onDiscard,
}: FailedChangeCardProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { crashReporter, locale } = usePlatform();
  const today = useAppSelector(selectToday);
  const nowMs = useAppSelector(selectNowMs);
  const canReapply = useAppSelector(state =>
    selectCanReapply(state, failedChange),
  );

  async function handleReapply(): Promise<void> {
    try {
      await dispatch(reapplyFailedChange(failedChange));
      showToast('Saved again');
    } catch (error) {
      if (error instanceof RecordNotFoundError) {
        showErrorToast('This friend is no longer on your list');
      } else {
        crashReporter.reportError(error, 'reapplyFailedChange');
        showErrorToast(SAVE_FAILED_MESSAGE);
      }
    }
  }

  function getFriendName(friendId: string): string {
    return (
      selectFriendById(store.getState(), friendId)?.name ??
      failedChange.friendName ??
      UNKNOWN_FRIEND_NAME
    );
  }

  const details = getFailedDetails(failedChange, {
    today,
    separators: locale.getNumberSeparators(),
    getFriendName,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={ENTITY_ICONS[failedChange.change.entity]}
          tone="warning"
        />
        <View style={styles.titles}>
          <AppText role="heading" variant="bodyStrong" numberOfLines={2}>
            {formatFailedChangeTitle(failedChange)}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatTimeAgo(
              new Date(failedChange.editedAtMs).toISOString(),
              new Date(nowMs),
            )}
          </AppText>
        </View>
      </View>
      <AppText>{formatFailureReason(failedChange)}</AppText>
      {details.length > 0 && (
        <View style={styles.details}>
          {details.map(detail => (
            <FailedDetailRow key={detail.label} {...detail} />
          ))}
        </View>
      )}
      {!canReapply && (
        <AppText variant="footnote" color="textSecondary">
          This can’t be saved again. Press and hold the text to copy it.
        </AppText>
      )}
      <View style={styles.buttons}>
        {canReapply && (
          <Button
            label={formatReapplyLabel(failedChange)}
            size="medium"
            onPress={handleReapply}
            style={styles.button}
          />
        )}
        <Button
          label="Discard"
          variant="secondary"
          size="medium"
          onPress={() => onDiscard(failedChange)}
          style={styles.button}
        />
      </View>
    </Card>
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    card: { gap: spacing.md, marginTop: spacing.md },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    titles: { flex: 1, gap: 2 },
    details: {
      gap: spacing.sm,
      padding: spacing.md,
      borderRadius: radii.control,
      backgroundColor: colors.background,
    },
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1 },
  });
