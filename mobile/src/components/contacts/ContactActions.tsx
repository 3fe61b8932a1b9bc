import type { ReactElement } from 'react';

import type { Friend } from '../../types/api';
import ContactButtons from './ContactButtons';
import { useLogContactSheet } from './useLogContactSheet';

interface ContactActionsProps {
  friend: Friend;
}

/** `ContactButtons` with a Log contact sheet of its own. */
export default function ContactActions({
  friend,
}: ContactActionsProps): ReactElement {
  const { openLogSheet, logSheet } = useLogContactSheet();

  return (
    <>
      <ContactButtons
        friend={friend}
        onLog={() => openLogSheet({ friendId: friend.id })}
      />
      {logSheet}
    </>
  );
}
