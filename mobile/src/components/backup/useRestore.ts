import { useState } from 'react';

import type { Backup } from '../../domain/backup/parseBackup';
import type { RestorePlan } from '../../domain/backup/planRestore';
import { RestoreError } from '../../domain/backup/RestoreError';
import {
  describeRestoreProblem,
  type ProblemText,
} from '../../domain/backup/restoreText';
import { usePlatform } from '../../hooks/usePlatform';
import {
  loadRestorePlan,
  pickBackup,
  restoreBackup,
} from '../../store/backup/backupThunks';
import { useAppDispatch } from '../../store/hooks';

export type RestoreState =
  | { step: 'idle' | 'nothingMissing' }
  | { step: 'refused'; problemText: ProblemText }
  | { step: 'review'; backup: Backup; plan: RestorePlan }
  | { step: 'restoring'; progress: number }
  | { step: 'interrupted'; backup: Backup }
  | { step: 'restored'; plan: RestorePlan };

interface Restore {
  state: RestoreState;
  chooseFile: () => Promise<void>;
  startRestore: (backup: Backup) => Promise<void>;
  resetRestore: () => void;
}

const UNREADABLE_FILE_TEXT: ProblemText = {
  title: 'That file didn’t open',
  message: 'Check that it’s downloaded to this phone and saved as UTF-8 text.',
};

export function useRestore(): Restore {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();
  const [state, setState] = useState<RestoreState>({ step: 'idle' });

  function handleError(
    error: unknown,
    unexpectedErrorState: RestoreState,
  ): void {
    if (error instanceof RestoreError) {
      setState({
        step: 'refused',
        problemText: describeRestoreProblem(error.problem),
      });
    } else {
      crashReporter.reportError(error, 'restoreBackup');
      setState(unexpectedErrorState);
    }
  }

  async function chooseFile(): Promise<void> {
    try {
      const backup = await dispatch(pickBackup());
      if (backup) {
        const plan = await dispatch(loadRestorePlan(backup));
        setState(
          plan.creations.length > 0
            ? { step: 'review', backup, plan }
            : { step: 'nothingMissing' },
        );
      }
    } catch (error) {
      handleError(error, {
        step: 'refused',
        problemText: UNREADABLE_FILE_TEXT,
      });
    }
  }

  async function startRestore(backup: Backup): Promise<void> {
    const showProgress = (progress: number) =>
      setState({ step: 'restoring', progress });
    showProgress(0);
    try {
      const plan = await dispatch(restoreBackup(backup, showProgress));
      setState(
        plan.creations.length > 0
          ? { step: 'restored', plan }
          : { step: 'nothingMissing' },
      );
    } catch (error) {
      handleError(error, { step: 'interrupted', backup });
    }
  }

  return {
    state,
    chooseFile,
    startRestore,
    resetRestore: () => setState({ step: 'idle' }),
  };
}
