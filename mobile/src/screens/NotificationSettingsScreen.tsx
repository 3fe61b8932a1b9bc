import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function NotificationSettingsScreen(): ReactElement {
  return <View testID="NotificationSettingsScreen" />;
}
