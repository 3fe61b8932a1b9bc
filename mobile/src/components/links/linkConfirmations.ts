import { getFirstName } from '../../domain/names';
import {
  blockMember,
  cancelLinkRequest,
  sendLinkRequest,
  unlinkFriend,
} from '../../store/links/linkThunks';
import type { AppThunk } from '../../store/store';
import type { Friend } from '../../types/api';

/** An action that asks first, with the texts of its dialog and its toast. */
export interface LinkConfirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  successMessage: string;
  thunk: AppThunk<unknown>;
}

export function getCancelRequestConfirmation(
  friend: Friend,
  requestId: string,
): LinkConfirmation {
  return {
    title: 'Cancel your request?',
    message: `You asked ${getFirstName(friend.name)} to link. A request stays open for 30 days, and you can always send another.`,
    confirmLabel: 'Cancel request',
    cancelLabel: 'Keep waiting',
    successMessage: 'Request cancelled',
    thunk: cancelLinkRequest(requestId),
  };
}

export function getUnblockConfirmation(friend: Friend): LinkConfirmation {
  const firstName = getFirstName(friend.name);
  return {
    title: `You blocked ${firstName}`,
    message:
      'Asking to link lifts the block, so their requests reach you again.',
    confirmLabel: 'Unblock and link',
    cancelLabel: 'Keep blocked',
    successMessage: `Request sent to ${firstName}`,
    thunk: sendLinkRequest(friend, true),
  };
}

export function getUnlinkConfirmation(friend: Friend): LinkConfirmation {
  const firstName = getFirstName(friend.name);
  return {
    title: `Unlink from ${firstName}?`,
    message: `Birthdays, gestures and borrowings stop being shared, for both of you. ${firstName} stays on your list, with your notes and what you’ve already shared.`,
    confirmLabel: 'Unlink',
    successMessage: `Unlinked from ${firstName}`,
    thunk: unlinkFriend(friend.id),
  };
}

export function getBlockConfirmation(member: {
  userId: string;
  name: string;
  isLinked: boolean;
}): LinkConfirmation {
  const firstName = getFirstName(member.name);
  const effect = member.isLinked
    ? 'This unlinks you, and their requests won’t reach you.'
    : 'Their requests won’t reach you.';
  return {
    title: `Block ${firstName}?`,
    message: `${effect} We won’t tell them. The block lasts until you lift it in Settings or ask them to link.`,
    confirmLabel: 'Block',
    successMessage: `${firstName} is blocked`,
    thunk: blockMember(member.userId),
  };
}
