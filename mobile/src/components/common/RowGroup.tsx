import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import FieldLabel from './FieldLabel';

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

export default function RowGroup({
  label,
  children,
}: RowGroupProps): ReactElement {
  const styles = useThemedStyles(createStyles);

  return (
    <View>
      {label !== undefined && <FieldLabel label={label} />}
      <View style={styles.group}>
        {Children.map(Children.toArray(children), (row, index) => (
          <Fragment>
            {index > 0 && <View style={styles.separator} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    group: { borderRadius: radii.card, backgroundColor: colors.surface },
    separator: { height: 1, marginLeft: 48, backgroundColor: colors.separator },
  });
