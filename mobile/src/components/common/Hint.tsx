import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from './AppText';
import FootnoteIcon from './FootnoteIcon';

interface HintProps {
  text: string;
  icon?: LucideIcon;
  iconColor?: ColorRole;
  isCentered?: boolean;
}

/** A line of secondary text under a field, a group of rows or a button. */
export default function Hint({
  text,
  icon,
  iconColor = 'textSecondary',
  isCentered = false,
}: HintProps): ReactElement {
  return (
    <View style={styles.row}>
      {icon && (
        <View style={styles.icon}>
          <FootnoteIcon icon={icon} color={iconColor} />
        </View>
      )}
      <AppText
        variant="footnote"
        color="textSecondary"
        align={isCentered ? 'center' : 'left'}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  icon: { paddingLeft: spacing.xs },
  text: { flex: 1 },
});
