import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function AccountDeletionScreen(): ReactElement {
  return <View testID="AccountDeletionScreen" />;
}
