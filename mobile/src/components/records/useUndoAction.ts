import { useCallback } from 'react';

import { useAppDispatch, usePlatform } from '../../store/hooks';
import type { AppThunk } from '../../store/store';
import { showErrorToast } from '../common/showToast';
import type { Action } from '../common/types';

/** Returns a function that builds a toast's Undo button from the thunk that reverts an edit. */
export function useUndoAction(): (undoThunk: AppThunk) => Action {
  const dispatch = useAppDispatch();
  const { crashReporter } = usePlatform();

  return useCallback(
    undoThunk => ({
      label: 'Undo',
      onPress: () =>
        dispatch(undoThunk).catch(error => {
          crashReporter.reportError(error, 'undoEdit');
          showErrorToast('Couldn’t undo that');
        }),
    }),
    [crashReporter, dispatch],
  );
}
