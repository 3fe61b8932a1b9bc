import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import AuthHeading from '../components/auth/AuthHeading';
import CodeEntry from '../components/auth/CodeEntry';
import IconTile from '../components/common/IconTile';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { formatPhone } from '../domain/phone';
import { useAppDispatch } from '../store/hooks';
import { verifyCode } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';
import { LIMITS } from '../types/api';
import type { RootStackScreenProps } from '../types/navigation';

export default function CodeScreen({
  route,
}: RootStackScreenProps<'Code'>): ReactElement {
  const { phone, resendAtMs } = route.params;
  const dispatch = useAppDispatch();

  return (
    <Screen header={<NavigationHeader />} contentStyle={styles.content}>
      <AuthHeading
        illustration={<IconTile icon={MessageSquareMore} size={64} />}
        title="Check your texts"
        message={`We sent a ${LIMITS.codeLength}-digit code to\n${formatPhone(phone)}`}
      />
      <CodeEntry
        phone={phone}
        resendAtMs={resendAtMs}
        submitLabel="Continue"
        onSubmit={code => dispatch(verifyCode(phone, code))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
