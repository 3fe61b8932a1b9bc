import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';

interface FieldLabelProps {
  label: string;
}

export default function FieldLabel({ label }: FieldLabelProps): ReactElement {
  return (
    <AppText variant="label" color="textSecondary" style={styles.label}>
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: 6 },
});
