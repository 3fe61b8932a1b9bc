import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import IconTile from './IconTile';
import ListRow from './ListRow';

interface EmptySectionRowProps {
  icon: LucideIcon;
  title: string;
  message: string;
  onPress: () => void;
}

/** The content of a section without rows. Pressing it starts the section's main action. */
export default function EmptySectionRow({
  icon,
  title,
  message,
  onPress,
}: EmptySectionRowProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.frame}>
      <ListRow
        title={title}
        titleLineCount={2}
        subtitle={message}
        subtitleLineCount={2}
        leading={<IconTile icon={icon} />}
        onPress={onPress}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    frame: {
      marginVertical: spacing.xs,
      paddingVertical: spacing.xs,
      paddingHorizontal: spacing.md,
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.border,
      borderRadius: radii.card,
    },
  });
