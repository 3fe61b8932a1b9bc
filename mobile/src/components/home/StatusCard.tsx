import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

interface StatusCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

/** Replaces the list of due friends. */
export default function StatusCard({
  icon,
  tone,
  title,
  message,
  children,
}: StatusCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} size={56} />
      <AppText
        role="heading"
        variant="title"
        align="center"
        style={styles.title}
      >
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.message}>
        {message}
      </AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', marginTop: spacing.lg, paddingTop: spacing.xl },
  title: { marginTop: spacing.md },
  message: { maxWidth: 290, marginTop: spacing.xs, marginBottom: spacing.lg },
});
