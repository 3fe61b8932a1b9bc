import type { RootState } from '../store';

export const selectIsMemberByPhone = (
  state: RootState,
): Record<string, boolean> => state.discovery.isMemberByPhone;
