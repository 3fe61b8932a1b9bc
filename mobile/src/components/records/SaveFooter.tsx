import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import Banner from '../common/Banner';
import Button from '../common/Button';
import FieldError from '../common/FieldError';
import type { Action } from '../common/types';

interface SaveFooterProps {
  /** The record's name on screen, such as "date". */
  noun: string;
  isDeleted: boolean;
  error: string | undefined;
  secondaryAction?: Action;
  onSave: () => Promise<void>;
}

export default function SaveFooter({
  noun,
  isDeleted,
  error,
  secondaryAction,
  onSave,
}: SaveFooterProps): ReactElement {
  if (isDeleted) {
    return (
      <Banner
        icon={Trash2}
        tone="danger"
        title={`This ${noun} was deleted`}
        message="That happened on another device, so it can’t be saved."
      />
    );
  }

  return (
    <>
      <FieldError message={error} isCentered />
      <View style={styles.buttons}>
        {secondaryAction && (
          <Button
            {...secondaryAction}
            variant="secondary"
            style={styles.button}
          />
        )}
        <Button label="Save" style={styles.button} onPress={() => onSave()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
