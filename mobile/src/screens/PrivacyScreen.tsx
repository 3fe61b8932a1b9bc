import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function PrivacyScreen(): ReactElement {
  return <View testID="PrivacyScreen" />;
}
