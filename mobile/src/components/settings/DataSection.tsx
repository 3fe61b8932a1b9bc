import { useNavigation } from '@react-navigation/native';
import Contact from 'lucide-react-native/icons/contact';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { formatNumber } from '../../domain/text';
import { useAppSelector } from '../../store/hooks';
import { selectFailedChanges } from '../../store/sync/syncSelectors';
import GroupRow from '../common/GroupRow';
import RowGroup from '../common/RowGroup';
import SyncRow from './SyncRow';

export default function DataSection(): ReactElement {
  const navigation = useNavigation();
  const failedCount = useAppSelector(selectFailedChanges).length;

  return (
    <RowGroup label="Your data">
      <GroupRow
        icon={Contact}
        label="Choose from contacts"
        onPress={() => navigation.navigate('ContactImport')}
      />
      <GroupRow
        icon={Download}
        label="Backup"
        description="Export and restore"
        onPress={() => navigation.navigate('Backup')}
      />
      <SyncRow />
      {failedCount > 0 && (
        <GroupRow
          icon={CloudAlert}
          label="Changes to review"
          value={formatNumber(failedCount)}
          onPress={() => navigation.navigate('SyncIssues')}
        />
      )}
    </RowGroup>
  );
}
