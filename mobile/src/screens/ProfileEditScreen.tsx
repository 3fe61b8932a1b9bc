import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../api/errorMessages';
import MemberAvatar from '../components/auth/MemberAvatar';
import ProfileFields from '../components/auth/ProfileFields';
import {
  useProfileForm,
  type ProfileValues,
} from '../components/auth/useProfileForm';
import Button from '../components/common/Button';
import FieldError from '../components/common/FieldError';
import Hint from '../components/common/Hint';
import NavigationHeader from '../components/common/NavigationHeader';
import Screen from '../components/common/Screen';
import { showToast } from '../components/common/showToast';
import OfflineBanner from '../components/settings/OfflineBanner';
import { cleanLine } from '../domain/text';
import { useDiscardGuard } from '../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUser } from '../store/session/sessionSelectors';
import { updateAccount } from '../store/session/sessionThunks';
import { spacing } from '../theme/metrics';
import type { RootStackScreenProps } from '../types/navigation';

export default function ProfileEditScreen({
  navigation,
}: RootStackScreenProps<'ProfileEdit'>): ReactElement {
  const dispatch = useAppDispatch();
  const { control, formState, handleSubmit, setError } = useProfileForm(
    useAppSelector(selectUser),
  );
  const { dirtyFields, errors, isDirty } = formState;
  const { discardDialog, disableGuard } = useDiscardGuard(isDirty);
  const displayName = cleanLine(useWatch({ control, name: 'displayName' }));

  async function saveProfile(values: ProfileValues): Promise<void> {
    try {
      // Unchanged fields are omitted, because another device may have edited them.
      await dispatch(
        updateAccount({
          ...(dirtyFields.displayName && { displayName: values.displayName }),
          ...(dirtyFields.birthday && { birthday: values.birthday }),
          ...(dirtyFields.shareBirthday && {
            shareBirthday: values.shareBirthday,
          }),
        }),
      );
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
      return;
    }
    showToast('Profile saved');
    disableGuard();
    // The member may have left while the request was pending.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen
      header={<NavigationHeader title="Your profile" />}
      contentStyle={styles.content}
      footer={
        <>
          <FieldError message={errors.root?.message} isCentered />
          <Button
            label="Save"
            isDisabled={!isDirty}
            onPress={handleSubmit(saveProfile)}
          />
        </>
      }
    >
      <OfflineBanner />
      <View style={styles.avatar}>
        <MemberAvatar name={displayName} size={76} />
      </View>
      <View>
        <ProfileFields control={control} />
        <Hint text="Friends see your name when you ask to link. A shared birthday includes the year." />
      </View>
      {discardDialog}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  avatar: { alignItems: 'center', marginTop: spacing.sm },
});
