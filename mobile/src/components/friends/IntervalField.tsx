import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTERVAL_PRESETS } from '../../domain/intervals';
import { cleanNumericText } from '../../domain/text';
import { spacing } from '../../theme/metrics';
import { LIMITS } from '../../types/api';
import ChipRow from '../common/ChipRow';
import TextField from '../common/TextField';
import type { Option } from '../common/types';

type IntervalChoice = number | 'custom';

const OPTIONS: Option<IntervalChoice>[] = [
  ...INTERVAL_PRESETS.map(({ label, intervalDays }) => ({
    label,
    value: intervalDays,
  })),
  { label: 'Custom', value: 'custom' },
];

interface IntervalFieldProps {
  /** In days. NaN while the custom text is not a whole number: validate it with `intervalSchema`. */
  value: number;
  onChange: (intervalDays: number) => void;
  error?: string;
}

function parseDayCount(text: string): number {
  const match = /^(\d+) ?(?:days?)?$/i.exec(cleanNumericText(text));
  return match ? Number(match[1]) : NaN;
}

export default function IntervalField({
  value,
  onChange,
  error,
}: IntervalFieldProps): ReactElement {
  const [isCustomChosen, setIsCustomChosen] = useState(false);
  const [typedText, setTypedText] = useState<string | null>(null);

  const isPreset = OPTIONS.some(option => option.value === value);
  const isCustom = isCustomChosen || typedText !== null || !isPreset;

  function handleChoose(choice: IntervalChoice): void {
    setIsCustomChosen(choice === 'custom');
    if (choice !== 'custom') {
      setTypedText(null);
      onChange(choice);
    }
  }

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(parseDayCount(text));
  }

  return (
    <View style={styles.field}>
      <ChipRow
        variant="field"
        label="How often?"
        options={OPTIONS}
        value={isCustom ? 'custom' : value}
        onChange={handleChoose}
      />
      {isCustom && (
        <TextField
          label="Days between catch-ups"
          placeholder={`${LIMITS.minIntervalDays} to ${LIMITS.maxIntervalDays}`}
          keyboardType="number-pad"
          autoFocus={isCustomChosen}
          selectTextOnFocus
          value={typedText ?? (Number.isNaN(value) ? '' : String(value))}
          error={error}
          onChangeText={handleChangeText}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.lg },
});
