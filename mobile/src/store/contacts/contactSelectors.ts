import type { RootState } from '../store';
import type { LogPrompt } from './logPromptSlice';

/** By friend id. A revision increases when that friend's contact log may have changed. */
export const selectContactLogRevisions = (
  state: RootState,
): Record<string, number> => state.records.contactLogRevisions;

export const selectLogPrompt = (state: RootState): LogPrompt | null =>
  state.logPrompt;
