import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function BorrowingsScreen(): ReactElement {
  return <View testID="BorrowingsScreen" />;
}
