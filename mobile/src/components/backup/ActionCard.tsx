import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

interface ActionCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  subtitle: string;
  message: string;
  children: ReactNode;
}

export default function ActionCard({
  icon,
  tone,
  title,
  subtitle,
  message,
  children,
}: ActionCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} />
        <View style={styles.titles}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      <View>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: 1 },
});
