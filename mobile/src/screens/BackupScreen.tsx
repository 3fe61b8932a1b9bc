import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function BackupScreen(): ReactElement {
  return <View testID="BackupScreen" />;
}
