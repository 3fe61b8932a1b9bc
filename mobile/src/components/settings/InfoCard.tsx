import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import AppText from '../common/AppText';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

export interface InfoItem {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  text: string;
}

interface InfoCardProps {
  items: readonly InfoItem[];
}

export default function InfoCard({ items }: InfoCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      {items.map(({ icon, tone, title, text }) => (
        <View key={title} accessible style={styles.item}>
          <IconTile icon={icon} tone={tone} size={40} />
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="footnote" color="textSecondary">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  item: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
