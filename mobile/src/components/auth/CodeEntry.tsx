import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { getErrorCode } from '../../api/ApiError';
import { spacing } from '../../theme/metrics';
import { LIMITS } from '../../types/api';
import { announceMessage } from '../common/announceMessage';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Hint from '../common/Hint';
import { getCodeErrorMessage, needsNewCode } from './codeErrors';
import CodeInput from './CodeInput';
import ResendButton from './ResendButton';
import { useSendCode } from './useSendCode';

const RESENT_MESSAGE = 'A new code is on its way';

interface CodeEntryProps {
  phone: string;
  /** The result of the `useSendCode` call that sent the first code. */
  resendAtMs: number;
  submitLabel: string;
  /** A destructive action waits for its button. Any other is submitted with the last digit. */
  isDestructive?: boolean;
  /** A rejection is shown under the code. */
  onSubmit: (code: string) => Promise<unknown>;
}

export default function CodeEntry({
  phone,
  resendAtMs: initialResendAtMs,
  submitLabel,
  isDestructive = false,
  onSubmit,
}: CodeEntryProps): ReactElement {
  const sendCode = useSendCode();
  const inputRef = useRef<TextInput>(null);
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [isCodeUsable, setIsCodeUsable] = useState(true);
  const [resendAtMs, setResendAtMs] = useState(initialResendAtMs);

  const isResent = resendAtMs !== initialResendAtMs;

  async function submitCode(submittedCode: string): Promise<void> {
    if (submittedCode.length < LIMITS.codeLength) {
      setErrorMessage(`Enter all ${LIMITS.codeLength} digits`);
      return;
    }
    setErrorMessage(null);
    setIsSubmitting(true);
    try {
      await onSubmit(submittedCode);
    } catch (error) {
      setErrorMessage(getCodeErrorMessage(error));
      setIsCodeUsable(!needsNewCode(error));
      // After any other failure the digits can still be right, so they stay for a retry.
      if (getErrorCode(error) === 'wrong_code' || needsNewCode(error)) {
        setCode('');
      }
    } finally {
      setIsSubmitting(false);
    }
  }

  function handleChange(changedCode: string): void {
    if (isSubmitting || !isCodeUsable || changedCode === code) {
      return;
    }
    setCode(changedCode);
    setErrorMessage(null);
    if (changedCode.length === LIMITS.codeLength && !isDestructive) {
      submitCode(changedCode);
    }
  }

  async function handleResend(): Promise<void> {
    try {
      setResendAtMs(await sendCode(phone));
      setCode('');
      setErrorMessage(null);
      setIsCodeUsable(true);
      inputRef.current?.focus();
      announceMessage(RESENT_MESSAGE);
    } catch (error) {
      setErrorMessage(getCodeErrorMessage(error));
    }
  }

  return (
    <View>
      <CodeInput
        ref={inputRef}
        code={code}
        isInvalid={errorMessage !== null}
        isEnabled={isCodeUsable}
        onChange={handleChange}
      />
      <View style={styles.status}>
        <FieldError message={errorMessage} isCentered />
        {isResent && errorMessage === null && (
          <Hint text={RESENT_MESSAGE} isCentered />
        )}
      </View>
      <View style={styles.actions}>
        {isCodeUsable && (
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isSubmitting}
            onPress={() => submitCode(code)}
          />
        )}
        <ResendButton
          resendAtMs={resendAtMs}
          isPrimary={!isCodeUsable}
          onPress={handleResend}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reserves one line, so that a message does not move the buttons.
  status: { minHeight: 42, paddingTop: spacing.xs, paddingBottom: spacing.md },
  actions: { gap: spacing.sm },
});
