import { zodResolver } from '@hookform/resolvers/zod';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import type { ImportCandidate } from '../../domain/addressBookImport';
import { DEFAULT_INTERVAL_DAYS } from '../../domain/intervals';
import { formatFirstNames } from '../../domain/names';
import { formatCount } from '../../domain/text';
import { usePlatform } from '../../hooks/usePlatform';
import { importCandidates } from '../../store/contactImport/contactImportThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFriends } from '../../store/records/recordSelectors';
import { spacing } from '../../theme/metrics';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import Hint from '../common/Hint';
import Sheet from '../common/Sheet';
import CatchUpLoadHint from '../friends/CatchUpLoadHint';
import IntervalField from '../friends/IntervalField';
import { intervalSchema } from '../friends/intervalSchema';

const importSchema = z.object({ intervalDays: intervalSchema });

interface ImportSheetProps {
  candidates: readonly ImportCandidate[];
  isVisible: boolean;
  onClose: () => void;
  /** Called after the sheet has left the screen. */
  onImported: (friendCount: number) => void;
}

export default function ImportSheet({
  candidates,
  isVisible,
  onClose,
  onImported,
}: ImportSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const friends = useAppSelector(selectFriends);
  const [importedCount, setImportedCount] = useState<number | null>(null);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(importSchema),
    defaultValues: { intervalDays: DEFAULT_INTERVAL_DAYS },
  });
  const { field: interval } = useController({ control, name: 'intervalDays' });

  const isImported = importedCount !== null;

  const handleImport = handleSubmit(async ({ intervalDays }) => {
    try {
      setImportedCount(
        await dispatch(importCandidates(candidates, intervalDays)),
      );
    } catch (error) {
      crashReporter.reportError(error, 'importCandidates');
      setError('root', {
        message: 'That didn’t save, so nobody was added. Try again.',
      });
    }
  });

  function handleClose(): void {
    // onImported depends on the sheet hiding after the save.
    if (!formState.isSubmitting) {
      onClose();
    }
  }

  function renderHints(): ReactElement {
    const period = formatCount(interval.value, 'day');
    return (
      <>
        <CatchUpLoadHint
          otherFriends={friends}
          friendCount={isImported ? 0 : candidates.length}
          intervalDays={interval.value}
        />
        <Hint
          icon={CalendarRange}
          iconColor="accentText"
          text={
            candidates.length === 1
              ? `The first reminder is in ${period}.`
              : `First reminders are spread over ${period}. You can change anyone’s pace later.`
          }
        />
      </>
    );
  }

  return (
    <Sheet
      title={`Keep up with ${formatFirstNames(candidates)}`}
      isVisible={isVisible && !isImported}
      onClose={handleClose}
      onHidden={() => isImported && onImported(importedCount)}
    >
      <IntervalField
        value={interval.value}
        error={formState.errors.intervalDays?.message}
        onChange={interval.onChange}
      />
      {intervalSchema.safeParse(interval.value).success && renderHints()}
      <FieldError message={formState.errors.root?.message} />
      <Button
        label={`Add ${formatCount(candidates.length, 'friend')}`}
        isLoading={isImported}
        onPress={handleImport}
        style={styles.button}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xl },
});
