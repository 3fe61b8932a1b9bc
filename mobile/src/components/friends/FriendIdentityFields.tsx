import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getInitials } from '../../domain/names';
import { getAvatarGradient } from '../../theme/gradients';
import { spacing } from '../../theme/metrics';
import type { Friend } from '../../types/api';
import Avatar from '../common/Avatar';
import Card from '../common/Card';
import GradientCircle from '../common/GradientCircle';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import PhoneField from '../common/PhoneField';
import TextField from '../common/TextField';
import {
  findDuplicateFriend,
  type FriendFormValues,
  type PhoneContext,
} from './friendSchema';

interface FriendIdentityFieldsProps {
  friendId: string;
  /** Undefined for a new friend. */
  friend: Friend | undefined;
  phoneContext: PhoneContext;
}

export default function FriendIdentityFields({
  friendId,
  friend,
  phoneContext,
}: FriendIdentityFieldsProps): ReactElement {
  const navigation = useNavigation();
  const { control, setFocus } = useFormContext<FriendFormValues>();
  const { field: name, fieldState: nameState } = useController({
    control,
    name: 'name',
  });
  const { field: phone, fieldState: phoneState } = useController({
    control,
    name: 'phone',
  });

  const duplicate = findDuplicateFriend(phone.value, phoneContext);

  return (
    <>
      <View style={styles.avatar}>
        <GradientCircle gradient={getAvatarGradient(friendId)} size={76}>
          {getInitials(name.value) || (
            <Icon icon={UserRound} size={32} color="onAccent" />
          )}
        </GradientCircle>
      </View>
      <TextField
        ref={name.ref}
        label="Name"
        placeholder="What you call them"
        autoFocus={!friend}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        value={name.value}
        error={nameState.error?.message}
        onChangeText={name.onChange}
        onSubmitEditing={() => setFocus('phone')}
      />
      <PhoneField
        ref={phone.ref}
        label="Phone number"
        placeholder="Optional"
        autoComplete="off"
        hint={
          friend?.linkedUserId
            ? 'You stay linked if you change it.'
            : 'To call them, and to see if they’re on Fondly.'
        }
        value={phone.value}
        error={phoneState.error?.message}
        onChange={phone.onChange}
      />
      {duplicate && (
        <Card style={styles.duplicate}>
          <ListRow
            title={duplicate.name}
            subtitle={
              duplicate.archivedAt
                ? 'Archived, with this number'
                : 'Already has this number'
            }
            leading={<Avatar id={duplicate.id} name={duplicate.name} />}
            trailing={
              <Icon icon={ChevronRight} size={18} color="textSecondary" />
            }
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Friend', { friendId: duplicate.id }),
              )
            }
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
  duplicate: { paddingVertical: spacing.xs },
});
