import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import BaseTextInput from './BaseTextInput';
import Icon from './Icon';
import IconButton from './IconButton';

interface SearchFieldProps {
  /** Also the accessible label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export default function SearchField({
  placeholder,
  value,
  onChangeText,
}: SearchFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.field}>
      <Icon icon={Search} color="textSecondary" />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textSecondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: 14,
      paddingRight: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.control,
    },
    input: { flex: 1, minHeight: 46, paddingHorizontal: 10, fontSize: 16 },
  });
