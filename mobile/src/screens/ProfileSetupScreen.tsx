import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';

import MemberAvatar from '../components/auth/MemberAvatar';
import ProfileFields from '../components/auth/ProfileFields';
import {
  useProfileForm,
  type ProfileValues,
} from '../components/auth/useProfileForm';
import Banner from '../components/common/Banner';
import Button from '../components/common/Button';
import FieldError from '../components/common/FieldError';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import ScreenHeading from '../components/common/ScreenHeading';
import { cleanLine } from '../domain/text';
import { selectNotificationPermission } from '../store/device/deviceSelectors';
import { requestNotificationPermission } from '../store/device/deviceThunks';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSelectors';
import { forceSignOut, updateAccount } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';

export default function ProfileSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const needsPermission =
    useAppSelector(selectNotificationPermission) === 'undetermined';
  const { control, formState, handleSubmit, setError } = useProfileForm(user);
  const displayName = cleanLine(useWatch({ control, name: 'displayName' }));

  async function saveProfile(values: ProfileValues): Promise<void> {
    try {
      // The prompt comes first, because the update replaces this screen with Home.
      if (needsPermission) {
        await dispatch(requestNotificationPermission());
      }
      await dispatch(updateAccount(values));
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  }

  return (
    <Screen
      header={<NavigationHeader onDismiss={() => dispatch(forceSignOut())} />}
      contentStyle={styles.content}
      footer={
        <>
          <FieldError message={formState.errors.root?.message} isCentered />
          <Button label="Continue" onPress={handleSubmit(saveProfile)} />
        </>
      }
    >
      <ScreenHeading
        illustration={<MemberAvatar name={displayName} size={76} />}
        title="Nice to meet you"
        message="Friends see your name when you ask to link with them."
      />
      <ProfileFields control={control} />
      {needsPermission && (
        <Banner
          icon={BellRing}
          title="Gentle reminders"
          message="Allow notifications next, and we’ll nudge you when it’s time to say hello."
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
});
