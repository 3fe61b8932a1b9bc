import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import CodeEntry from '../components/auth/CodeEntry';
import CodeHeading from '../components/auth/CodeHeading';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { useAppDispatch } from '../store/hooks';
import { verifyCode } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

export default function CodeScreen({
  route,
}: RootStackScreenProps<'Code'>): ReactElement {
  const { phone, resendAtMs } = route.params;
  const dispatch = useAppDispatch();

  return (
    <Screen header={<NavigationHeader />} contentStyle={styles.content}>
      <CodeHeading phone={phone} />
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
