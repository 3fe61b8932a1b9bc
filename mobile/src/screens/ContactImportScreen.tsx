import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function ContactImportScreen(): ReactElement {
  return <View testID="ContactImportScreen" />;
}
