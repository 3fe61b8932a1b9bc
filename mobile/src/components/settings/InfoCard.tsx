import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

interface InfoCardProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

export default function InfoCard({
  icon,
  tone,
  title,
  text,
}: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone={tone} size={36} />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
