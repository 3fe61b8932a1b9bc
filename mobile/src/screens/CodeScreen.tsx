import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function CodeScreen(): ReactElement {
  return <View testID="CodeScreen" />;
}
