import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import BackupActions from '../components/backup/BackupActions';
import RestoreProgress from '../components/backup/RestoreProgress';
import RestoreSummary from '../components/backup/RestoreSummary';
import { useRestore } from '../components/backup/useRestore';
import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import ErrorState from '../components/common/ErrorState';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { showToast } from '../components/common/showToast';
import FirstSyncGate from '../components/sync/FirstSyncGate';
import { getLocalDate } from '../domain/calendarDate';
import { formatLongDate } from '../domain/dateText';
import { formatCount } from '../domain/text';
import { selectToday } from '../store/device/deviceSelectors';
import { useAppSelector } from '../store/hooks';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

export default function BackupScreen({
  navigation,
}: RootStackScreenProps<'Backup'>): ReactElement {
  const today = useAppSelector(selectToday);
  const { state, chooseFile, startRestore, resetRestore } = useRestore();
  usePreventRemove(state.step === 'restoring', () =>
    showToast('Still restoring. This won’t take long.'),
  );

  function renderContent(): ReactElement {
    switch (state.step) {
      case 'idle':
        // Before the first sync, an export would be incomplete and a restore could not tell what is missing.
        return (
          <FirstSyncGate>
            <BackupActions onChooseFile={chooseFile} />
          </FirstSyncGate>
        );
      case 'refused':
        return (
          <EmptyState
            icon={FileX}
            tone="danger"
            title={state.problemText.title}
            message={`${state.problemText.message} Nothing was changed.`}
            action={{ label: 'Choose another file', onPress: chooseFile }}
            secondaryAction={{ label: 'Cancel', onPress: resetRestore }}
          />
        );
      case 'nothingMissing':
        return (
          <EmptyState
            icon={CircleCheck}
            tone="success"
            title="Nothing is missing"
            message="This backup has nothing to add to what’s already here."
            action={{ label: 'Done', onPress: resetRestore }}
          />
        );
      case 'review':
        return (
          <>
            <View style={styles.heading}>
              <EmptyState
                icon={ArchiveRestore}
                title="Ready to restore"
                message={`Here’s what comes back from your backup of ${formatLongDate(getLocalDate(new Date(state.backup.exportedAt)), today)}.`}
              />
            </View>
            <RestoreSummary plan={state.plan} />
          </>
        );
      case 'restoring':
        return <RestoreProgress progress={state.progress} />;
      case 'interrupted':
        return (
          <ErrorState
            title="The restore stopped"
            message="Check that your phone has free space. Trying again picks up where it left off."
            onRetry={() => startRestore(state.backup)}
          />
        );
      case 'restored':
        return (
          <>
            <View style={styles.heading}>
              <EmptyState
                icon={CircleCheck}
                tone="success"
                title="It’s all back"
                message="Your other devices get it the next time this one syncs."
              />
            </View>
            <RestoreSummary plan={state.plan} />
          </>
        );
    }
  }

  function renderFooter(): ReactElement | null {
    switch (state.step) {
      case 'review':
        return (
          <>
            <Button
              label={`Restore ${formatCount(state.plan.creations.length, 'item')}`}
              onPress={() => startRestore(state.backup)}
            />
            <Button label="Cancel" variant="text" onPress={resetRestore} />
          </>
        );
      case 'restored':
        return (
          <Button
            label="See my friends"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'Friends' }, { pop: true })
            }
          />
        );
      default:
        return null;
    }
  }

  return (
    <Screen
      header={<NavigationHeader title="Backup" />}
      footer={renderFooter()}
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.md },
});
