import BookOpen from 'lucide-react-native/icons/book-open';
import Cake from 'lucide-react-native/icons/cake';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getCodeErrorMessage } from '../components/auth/codeErrors';
import { useSendCode } from '../components/auth/useSendCode';
import AppText from '../components/common/AppText';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import Hint from '../components/common/Hint';
import Orbit, { type Satellite } from '../components/common/Orbit';
import PhoneField, {
  type PhoneFieldValue,
} from '../components/common/PhoneField';
import Screen from '../components/common/Screen';
import Wordmark from '../components/common/Wordmark';
import {
  parsePhone,
  PHONE_ERROR_MESSAGES,
  toCountryCode,
} from '../domain/phone';
import { useAsyncPress } from '../hooks/useAsyncPress';
import { usePlatform } from '../hooks/usePlatform';
import { useAppSelector } from '../store/hooks';
import { selectIsSessionExpired } from '../store/session/sessionSelectors';
import { gradients } from '../theme/gradients';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

const SATELLITES: Satellite[] = [
  { ring: 'outer', angle: 352, size: 40, icon: BookOpen },
  {
    ring: 'outer',
    angle: 47,
    size: 42,
    initials: 'PN',
    gradient: gradients.orange,
  },
  {
    ring: 'outer',
    angle: 233,
    size: 40,
    initials: 'TB',
    gradient: gradients.blue,
  },
  {
    ring: 'inner',
    angle: 313,
    size: 52,
    initials: 'MO',
    gradient: gradients.pink,
  },
  {
    ring: 'inner',
    angle: 118,
    size: 46,
    initials: 'JL',
    gradient: gradients.teal,
  },
  { ring: 'inner', angle: 199, size: 40, icon: Cake },
];

export default function WelcomeScreen({
  navigation,
}: RootStackScreenProps<'Welcome'>): ReactElement {
  const { locale } = usePlatform();
  const sendCode = useSendCode();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [phoneInput, setPhoneInput] = useState<PhoneFieldValue>({
    country: toCountryCode(locale.getCountryCode()),
    text: '',
  });
  const [errorMessage, setErrorMessage] = useState<string>();
  const { isPending, handlePress: handleSubmit } = useAsyncPress(submitPhone);

  async function submitPhone(): Promise<void> {
    const result = parsePhone(phoneInput.text, phoneInput.country);
    if (!result.isValid) {
      setErrorMessage(PHONE_ERROR_MESSAGES[result.cause]);
      return;
    }
    setErrorMessage(undefined);
    try {
      const resendAtMs = await sendCode(result.phone);
      navigation.navigate('Code', { phone: result.phone, resendAtMs });
    } catch (error) {
      setErrorMessage(getCodeErrorMessage(error));
    }
  }

  function handleChange(value: PhoneFieldValue): void {
    setPhoneInput(value);
    setErrorMessage(undefined);
  }

  return (
    <Screen
      footer={
        <View>
          <PhoneField
            label="Your phone number"
            autoComplete="tel"
            placeholder="Mobile number"
            value={phoneInput}
            error={errorMessage}
            onChange={handleChange}
            onSubmitEditing={handleSubmit}
          />
          <Button
            label="Send me a code"
            isLoading={isPending}
            onPress={handleSubmit}
            style={styles.button}
          />
          <Hint text="No ads. No feed. Your data is never sold." isCentered />
        </View>
      }
    >
      <View style={styles.hero}>
        <Orbit satellites={SATELLITES} />
        <View style={styles.brand}>
          <Wordmark size="hero" align="center" />
          {!isSessionExpired && (
            <AppText variant="bodyLarge" color="textSecondary" align="center">
              {'Stay close to your people,\nat your own pace.'}
            </AppText>
          )}
        </View>
      </View>
      {isSessionExpired && (
        <Banner
          icon={LogOut}
          tone="warning"
          title="You were signed out"
          message="Sign in again to continue."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    paddingVertical: spacing.sm,
  },
  brand: { alignItems: 'center' },
  button: { marginTop: spacing.lg, marginBottom: spacing.sm },
});
