import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function WelcomeScreen(): ReactElement {
  return <View testID="WelcomeScreen" />;
}
