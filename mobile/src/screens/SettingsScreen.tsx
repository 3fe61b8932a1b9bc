import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function SettingsScreen(): ReactElement {
  return <View testID="SettingsScreen" />;
}
