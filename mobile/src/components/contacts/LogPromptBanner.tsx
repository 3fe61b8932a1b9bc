import type { ReactElement } from 'react';

import { getFirstName } from '../../domain/names';
import { selectLogPrompt } from '../../store/contacts/contactSelectors';
import { logPromptDismissed } from '../../store/contacts/logPromptSlice';
import { selectFriendById } from '../../store/friends/friendSelectors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import Banner from '../common/Banner';
import { CONTACT_TYPE_ICONS } from './contactOptions';
import { useLogContactSheet } from './useLogContactSheet';

/** Offers to log the call or message that the member has returned from. */
export default function LogPromptBanner(): ReactElement {
  const dispatch = useAppDispatch();
  const prompt = useAppSelector(selectLogPrompt);
  const friend = useAppSelector(state =>
    selectFriendById(state, prompt?.friendId),
  );
  const { openLogSheet, logSheet } = useLogContactSheet();

  return (
    <>
      {prompt && friend && (
        <Banner
          icon={CONTACT_TYPE_ICONS[prompt.type]}
          title={`Did you reach ${getFirstName(friend.name)}?`}
          action={{
            label: 'Log it',
            onPress: () =>
              openLogSheet({ friendId: friend.id, initialType: prompt.type }),
          }}
          onDismiss={() => dispatch(logPromptDismissed())}
        />
      )}
      {logSheet}
    </>
  );
}
