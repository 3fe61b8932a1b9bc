import { showMessage } from 'react-native-flash-message';
import { announceMessage } from './announceMessage';
import Toast from './Toast';
import type { Action } from './types';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

function presentToast(
  message: string,
  isError: boolean,
  actions: readonly Action[],
): void {
  announceMessage(message);
  showMessage({
    message,
    duration:
      isError || actions.length > 0 ? LONG_DURATION_MS : SHORT_DURATION_MS,
    renderCustomContent: () => (
      <Toast message={message} isError={isError} actions={actions} />
    ),
  });
}

/** Replaces the current toast. An open sheet or dialog covers it. */
export function showToast(
  message: string,
  actions: readonly Action[] = [],
): void {
  presentToast(message, false, actions);
}

export function showErrorToast(
  message: string,
  actions: readonly Action[] = [],
): void {
  presentToast(message, true, actions);
}
