import { useCallback } from 'react';

import type { AppThunk } from '../../store/store';
import type { Action } from '../common/types';
import { useSaveEdit } from './useSaveEdit';

/** Returns a function that builds a toast's Undo button from the thunk that reverts an edit. */
export function useUndoAction(): (undoThunk: AppThunk) => Action {
  const saveEdit = useSaveEdit('undoEdit');

  return useCallback(
    undoThunk => ({
      label: 'Undo',
      onPress: () =>
        saveEdit(undoThunk, { failureMessage: 'Couldn’t undo that' }),
    }),
    [saveEdit],
  );
}
