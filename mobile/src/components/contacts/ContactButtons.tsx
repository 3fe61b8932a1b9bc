import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { formatPhone } from '../../domain/phone';
import type { LogPrompt } from '../../store/contacts/logPromptSlice';
import { startExternalContact } from '../../store/contacts/logPromptThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import { showErrorToast } from '../common/showToast';
import { CONTACT_TYPE_ICONS } from './contactOptions';

interface ContactButtonsProps {
  friend: Friend;
  onLog: () => void;
  onSnooze?: () => void;
}

/** Below this width, three icon buttons leave no room for the full label. */
const MIN_FULL_LABEL_WIDTH = 360;

export default function ContactButtons({
  friend,
  onLog,
  onSnooze,
}: ContactButtonsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { width, fontScale } = useWindowDimensions();
  const { id: friendId, name, phone } = friend;

  function openExternalApp(
    type: LogPrompt['type'],
    recipientPhone: string,
  ): Promise<void> {
    return dispatch(
      startExternalContact({ friendId, type }, recipientPhone),
    ).catch(() =>
      showErrorToast(
        `Couldn’t start a ${type} to ${formatPhone(recipientPhone)}`,
      ),
    );
  }

  const isCompact =
    phone !== null &&
    onSnooze !== undefined &&
    width / fontScale < MIN_FULL_LABEL_WIDTH;

  return (
    <View style={styles.row}>
      <Button
        label={isCompact ? 'Log' : 'Log contact'}
        accessibilityLabel="Log contact"
        icon={Check}
        size="medium"
        onPress={onLog}
        style={styles.logButton}
      />
      {phone !== null && (
        <>
          <IconButton
            icon={CONTACT_TYPE_ICONS.call}
            label={`Call ${name}`}
            variant="filled"
            onPress={() => openExternalApp('call', phone)}
          />
          <IconButton
            icon={CONTACT_TYPE_ICONS.message}
            label={`Message ${name}`}
            variant="filled"
            onPress={() => openExternalApp('message', phone)}
          />
        </>
      )}
      {onSnooze && (
        <IconButton
          icon={Clock}
          label={`Snooze ${name}`}
          variant="filled"
          onPress={onSnooze}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  logButton: { flex: 1 },
});
