import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function ProfileSetupScreen(): ReactElement {
  return <View testID="ProfileSetupScreen" />;
}
