import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ImportCandidate } from '../../domain/addressBookImport';
import { formatMonthDay } from '../../domain/dateText';
import { formatPhone } from '../../domain/phone';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import Badge from '../common/Badge';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';

interface CandidateRowProps {
  candidate: ImportCandidate;
  isSelected: boolean;
  onToggle: (candidateId: string) => void;
}

export default memo(function CandidateRow({
  candidate,
  isSelected,
  onToggle,
}: CandidateRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  const { id, name, phone, unparsedPhone, birthday, existingFriendId } =
    candidate;
  const avatar = <Avatar id={existingFriendId ?? id} name={name} />;
  const numberText = phone ? formatPhone(phone) : 'No number';
  // An entry without a name has its number as its title.
  const phoneText = numberText === name ? 'No name' : numberText;

  if (existingFriendId) {
    return (
      <ListRow
        title={name}
        subtitle={phoneText}
        leading={avatar}
        badge={<Badge label="on your list" tone="success" icon={Check} />}
      />
    );
  }

  return (
    <ListRow
      title={name}
      subtitle={
        <>
          {unparsedPhone ? (
            <AppText variant="footnote" color="warning">
              Can’t use the number “{unparsedPhone}”
            </AppText>
          ) : (
            phoneText
          )}
          {birthday && `\nBirthday ${formatMonthDay(birthday, birthday.year)}`}
        </>
      }
      subtitleLineCount={3}
      leading={avatar}
      trailing={
        <View style={[styles.checkbox, isSelected && styles.selected]}>
          {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
        </View>
      }
      isChecked={isSelected}
      onPress={() => onToggle(id)}
    />
  );
});

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    checkbox: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1.5,
      borderRadius: radii.full,
      borderColor: colors.textSecondary,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  });
