import type { ReactElement } from 'react';
import { Controller, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import OptionTiles from '../common/OptionTiles';
import SegmentedControl from '../common/SegmentedControl';
import TextField from '../common/TextField';
import type { Option } from '../common/types';
import AmountField from './AmountField';
import { BORROWING_KIND_ICONS } from './borrowingDisplay';
import type { BorrowingValues } from './borrowingSchema';

const DIRECTION_OPTIONS: Option<BorrowingValues['direction']>[] = [
  { value: 'lent', label: 'I lent' },
  { value: 'borrowed', label: 'I borrowed' },
];

const KIND_OPTIONS: Option<BorrowingValues['kind']>[] = [
  { value: 'money', label: 'Money', icon: BORROWING_KIND_ICONS.money },
  { value: 'item', label: 'Item', icon: BORROWING_KIND_ICONS.item },
];

interface BorrowingSubjectFieldsProps {
  control: Control<BorrowingValues>;
  autoFocus: boolean;
}

/** The direction, the kind, and the amount or the item's name. */
export default function BorrowingSubjectFields({
  control,
  autoFocus,
}: BorrowingSubjectFieldsProps): ReactElement {
  const [kind, currency] = useWatch({ control, name: ['kind', 'currency'] });

  return (
    <View style={styles.fields}>
      <Controller
        control={control}
        name="direction"
        render={({ field }) => (
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <OptionTiles
            label="Kind"
            isLabelHidden
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {kind === 'money' && (
        <Controller
          control={control}
          name="amountText"
          render={({ field, fieldState }) => (
            <AmountField
              ref={field.ref}
              value={field.value}
              currency={currency}
              error={fieldState.error?.message}
              autoFocus={autoFocus}
              onChangeText={field.onChange}
            />
          )}
        />
      )}
      {kind === 'item' && (
        <Controller
          control={control}
          name="itemName"
          render={({ field, fieldState }) => (
            <View style={styles.itemName}>
              <TextField
                ref={field.ref}
                label="What is it?"
                placeholder="A book, a tent, a drill…"
                value={field.value}
                error={fieldState.error?.message}
                autoFocus={autoFocus}
                returnKeyType="done"
                onChangeText={field.onChange}
              />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  itemName: { marginVertical: spacing.xs },
});
