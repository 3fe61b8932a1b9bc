import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import type { LoveRec } from '../../types/api';
import AppText from '../common/AppText';
import Hint from '../common/Hint';
import LoveRecRow from './LoveRecRow';

const MAX_ROW_COUNT = 3;

interface LoveRecGroupProps {
  title: string;
  loveRecs: readonly LoveRec[];
  emptyText: string;
}

/** The first few of `loveRecs`, under a subheading. */
export default function LoveRecGroup({
  title,
  loveRecs,
  emptyText,
}: LoveRecGroupProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.group}>
      <AppText role="heading" variant="label" color="textSecondary">
        {title}
      </AppText>
      {loveRecs.slice(0, MAX_ROW_COUNT).map(loveRec => (
        <LoveRecRow key={loveRec.id} loveRec={loveRec} />
      ))}
      {loveRecs.length === 0 && <Hint text={emptyText} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { marginVertical: spacing.sm },
});
