import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import type { ReactElement } from 'react';

import { formatCount } from '../../domain/text';
import { useAppSelector } from '../../store/hooks';
import { selectFailedChanges } from '../../store/sync/syncSelectors';
import Banner from '../common/Banner';

export default function SyncIssuesBanner(): ReactElement | null {
  const navigation = useNavigation();
  const failedCount = useAppSelector(selectFailedChanges).length;

  if (failedCount === 0) {
    return null;
  }

  return (
    <Banner
      icon={CloudAlert}
      tone="warning"
      title={`${formatCount(failedCount, 'change')} didn’t sync`}
      message="What you wrote is safe."
      action={{
        label: 'Review',
        onPress: () => navigation.navigate('SyncIssues'),
      }}
    />
  );
}
