import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Download from 'lucide-react-native/icons/download';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from '../../hooks/usePlatform';
import { exportBackup } from '../../store/backup/backupThunks';
import { useAppDispatch } from '../../store/hooks';
import { spacing } from '../../theme/metrics';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Hint from '../common/Hint';
import { showToast } from '../common/showToast';
import ActionCard from './ActionCard';

interface BackupActionsProps {
  onChooseFile: () => Promise<void>;
}

export default function BackupActions({
  onChooseFile,
}: BackupActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const [exportError, setExportError] = useState<string | null>(null);

  async function handleExport(): Promise<void> {
    setExportError(null);
    try {
      if ((await dispatch(exportBackup())) === 'saved') {
        showToast('Backup saved');
      }
    } catch (error) {
      crashReporter.reportError(error, 'exportBackup');
      setExportError(
        'The file wasn’t saved. Check that there’s free space, and try again.',
      );
    }
  }

  return (
    <View style={styles.cards}>
      <ActionCard
        icon={Download}
        tone="accent"
        title="Keep a copy"
        subtitle="One file, and it works offline"
        message="Your friends, catch-ups, dates, borrowings, loves and recs, saved wherever you like."
      >
        <Button label="Export my data" size="medium" onPress={handleExport} />
        <FieldError message={exportError} />
      </ActionCard>
      <ActionCard
        icon={ArchiveRestore}
        tone="success"
        title="Restore a backup"
        subtitle="Safe to run more than once"
        message="Adds whatever is missing and changes nothing you have. You’ll see what’s coming back first."
      >
        <Button
          label="Choose a file"
          variant="secondary"
          size="medium"
          onPress={onChooseFile}
        />
      </ActionCard>
      <Hint
        icon={LockOpen}
        text="A backup isn’t encrypted and includes your notes, so keep it somewhere private."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingTop: spacing.sm },
});
