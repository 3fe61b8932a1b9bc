import type { ReactElement } from 'react';
import { View } from 'react-native';

export default function SyncIssuesScreen(): ReactElement {
  return <View testID="SyncIssuesScreen" />;
}
