import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function LoveRecEditScreen(): ReactElement {
  return <View testID="LoveRecEditScreen" />;
}
