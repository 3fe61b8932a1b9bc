import type { ReactElement } from 'react';

import type { Friend } from '../../types/api';
import ContactButtons from './ContactButtons';
import { useLogContactSheet } from './useLogContactSheet';

interface ContactActionsProps {
  friend: Friend;
  onSnooze?: () => void;
}

/** `ContactButtons` with a Log contact sheet of its own. */
export default function ContactActions({
  friend,
  onSnooze,
}: ContactActionsProps): ReactElement {
  const { openLogSheet, logSheet } = useLogContactSheet();

  return (
    <>
      <ContactButtons
        friend={friend}
        onLog={() => openLogSheet({ friendId: friend.id })}
        onSnooze={onSnooze}
      />
      {logSheet}
    </>
  );
}
