import {
  getErrorMessage,
  type MessageByErrorCode,
} from '../../api/errorMessages';
import { showErrorToast, showToast } from '../common/showToast';

const MESSAGE_BY_CODE: MessageByErrorCode = {
  not_found: 'We can’t find them on Fondly right now.',
  not_pending: 'That request is no longer open.',
  already_linked: 'You’re already linked with them.',
  discovery_limit_reached:
    'You’ve looked up a lot of numbers this month. Try again in a few days.',
  account_limit_reached:
    'Your list is full. Choose one of your friends, or delete one first.',
};

/** Shows the message that `action` resolves with, or its failure, as a toast. null shows none. Never rejects. */
export async function runLinkAction(
  action: () => Promise<string | null>,
): Promise<void> {
  try {
    const message = await action();
    if (message !== null) {
      showToast(message);
    }
  } catch (error) {
    showErrorToast(getErrorMessage(error, MESSAGE_BY_CODE));
  }
}
