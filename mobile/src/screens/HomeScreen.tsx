import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function HomeScreen(): ReactElement {
  return <View testID="HomeScreen" />;
}
