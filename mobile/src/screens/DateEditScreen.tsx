import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function DateEditScreen(): ReactElement {
  return <View testID="DateEditScreen" />;
}
