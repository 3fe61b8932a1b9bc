import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import CodeEntry from '../components/auth/CodeEntry';
import { getCodeErrorMessage } from '../components/auth/codeErrors';
import { useSendCode } from '../components/auth/useSendCode';
import Button from '../components/common/Button';
import FieldError from '../components/common/FieldError';
import GroupRow from '../components/common/GroupRow';
import IconTile from '../components/common/IconTile';
import NavigationHeader from '../components/common/NavigationHeader';
import RowGroup from '../components/common/RowGroup';
import Screen from '../components/common/Screen';
import ScreenHeading from '../components/common/ScreenHeading';
import { showToast } from '../components/common/showToast';
import InfoCard from '../components/settings/InfoCard';
import OfflineBanner from '../components/settings/OfflineBanner';
import { formatPhone } from '../domain/phone';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSelectors';
import { deleteAccount } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

export default function AccountDeletionScreen({
  navigation,
}: RootStackScreenProps<'AccountDeletion'>): ReactElement | null {
  const dispatch = useAppDispatch();
  const sendCode = useSendCode();
  const user = useAppSelector(selectUser);
  const [resendAtMs, setResendAtMs] = useState<number | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function requestCode(phone: string): Promise<void> {
    setErrorMessage(null);
    try {
      setResendAtMs(await sendCode(phone));
    } catch (error) {
      setErrorMessage(getCodeErrorMessage(error));
    }
  }

  async function submitCode(code: string): Promise<void> {
    await dispatch(deleteAccount(code));
    showToast('Your account is deleted');
  }

  if (!user) {
    return null;
  }

  const illustration = <IconTile icon={Trash} tone="danger" size={64} />;

  if (resendAtMs !== null) {
    return (
      <Screen
        header={<NavigationHeader onDismiss={() => setResendAtMs(null)} />}
        contentStyle={styles.content}
      >
        <ScreenHeading
          illustration={illustration}
          title="Confirm it’s you"
          message={`Enter the code we sent to\n${formatPhone(user.phone)}`}
        />
        <CodeEntry
          phone={user.phone}
          resendAtMs={resendAtMs}
          submitLabel="Delete my account"
          isDestructive
          onSubmit={submitCode}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<NavigationHeader />}
      contentStyle={styles.content}
      footer={
        <>
          <FieldError message={errorMessage} isCentered />
          <Button
            label="Send a code to confirm"
            variant="danger"
            onPress={() => requestCode(user.phone)}
          />
        </>
      }
    >
      <ScreenHeading
        illustration={illustration}
        title="Delete your account?"
        message="It happens at once and can’t be undone."
      />
      <View style={styles.details}>
        <OfflineBanner />
        <InfoCard
          icon={Eraser}
          tone="danger"
          title="What’s erased"
          text="Your profile, friends, contact log, dates, borrowings, loves and recs, and the gestures and requests you sent. Every device is signed out."
        />
        <InfoCard
          icon={UsersRound}
          tone="neutral"
          title="What stays with friends"
          text="Their copies of confirmed borrowings and shared loves and recs, marked “unlinked”. The name and number they saved for you stay on their list."
        />
        <RowGroup>
          <GroupRow
            icon={Download}
            label="Export first"
            description="A file you can restore later"
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
  details: { gap: spacing.md },
});
