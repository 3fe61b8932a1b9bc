import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function LoveRecsScreen(): ReactElement {
  return <View testID="LoveRecsScreen" />;
}
