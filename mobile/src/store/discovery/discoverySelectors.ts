import type { RootState } from '../store';

export const selectIsMemberByPhone = (
  state: RootState,
): Record<string, boolean> => state.discovery.isMemberByPhone;

export const selectIsMemberPhone = (
  state: RootState,
  phone: string | null,
): boolean => phone !== null && state.discovery.isMemberByPhone[phone] === true;
