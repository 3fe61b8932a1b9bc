import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getErrorCode } from '../api/ApiError';
import CodeEntry from '../components/auth/CodeEntry';
import { getCodeErrorMessage } from '../components/auth/codeErrors';
import CodeHeading from '../components/auth/CodeHeading';
import { useSendCode } from '../components/auth/useSendCode';
import Button from '../components/common/Button';
import IconTile from '../components/common/IconTile';
import NavigationHeader from '../components/common/NavigationHeader';
import PhoneField from '../components/common/PhoneField';
import Screen from '../components/common/Screen';
import ScreenHeading from '../components/common/ScreenHeading';
import { showToast } from '../components/common/showToast';
import OfflineBanner from '../components/settings/OfflineBanner';
import {
  usePhoneChangeForm,
  type PhoneChangeValues,
} from '../components/settings/usePhoneChangeForm';
import { formatPhone } from '../domain/phone';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSelectors';
import { changePhone } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

interface SentCode {
  phone: string;
  resendAtMs: number;
}

export default function PhoneChangeScreen({
  navigation,
}: RootStackScreenProps<'PhoneChange'>): ReactElement {
  const dispatch = useAppDispatch();
  const sendCode = useSendCode();
  const currentPhone = useAppSelector(selectUser)?.phone ?? '';
  const { control, handleSubmit, setError } = usePhoneChangeForm(currentPhone);
  const { field, fieldState } = useController({ control, name: 'phone' });
  const { discardDialog, disableGuard } = useDiscardGuard(
    field.value.text !== '',
  );
  const { isPending, handlePress } = useAsyncPress(handleSubmit(submitPhone));
  const [sentCode, setSentCode] = useState<SentCode | null>(null);

  async function submitPhone({ phone }: PhoneChangeValues): Promise<void> {
    try {
      setSentCode({ phone, resendAtMs: await sendCode(phone) });
    } catch (error) {
      setError('phone', { message: getCodeErrorMessage(error) });
    }
  }

  async function submitCode(phone: string, code: string): Promise<void> {
    try {
      await dispatch(changePhone(phone, code));
    } catch (error) {
      if (getErrorCode(error) !== 'phone_in_use') {
        throw error;
      }
      // No other code can succeed for this number, so the error belongs to the phone field.
      setSentCode(null);
      setError('phone', { message: getCodeErrorMessage(error) });
      return;
    }
    showToast('Your number is changed');
    disableGuard();
    // The member may have left while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (sentCode) {
    return (
      <Screen
        header={<NavigationHeader onDismiss={() => setSentCode(null)} />}
        contentStyle={styles.content}
      >
        <CodeHeading phone={sentCode.phone} />
        <CodeEntry
          {...sentCode}
          submitLabel="Change my number"
          onSubmit={code => submitCode(sentCode.phone, code)}
        />
        {discardDialog}
      </Screen>
    );
  }

  return (
    <Screen
      header={<NavigationHeader />}
      contentStyle={styles.content}
      footer={
        <Button
          label="Send me a code"
          isLoading={isPending}
          onPress={handlePress}
        />
      }
    >
      <ScreenHeading
        illustration={<IconTile icon={Phone} size={64} />}
        title="Change your number"
        message={`You sign in with ${formatPhone(currentPhone)}`}
      />
      <OfflineBanner />
      <PhoneField
        ref={field.ref}
        label="New phone number"
        autoComplete="tel"
        placeholder="Mobile number"
        hint="Your friends, notes and links move with you. The old number stops working for this account."
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
        onSubmitEditing={handlePress}
      />
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
