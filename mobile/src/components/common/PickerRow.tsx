import { Picker } from '@react-native-picker/picker';
import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Theme } from '../../theme/theme';
import { fonts } from '../../theme/typography';
import { useThemedStyles } from '../../theme/useThemedStyles';
import GroupRow from './GroupRow';
import type { OptionGroupProps } from './types';
import WheelSheet from './WheelSheet';

interface PickerRowProps<Value> extends OptionGroupProps<Value> {
  icon: LucideIcon;
  value: Value;
  error?: string;
}

/** Opens the platform's picker: a wheel on iOS, and a dialog on Android. */
export default function PickerRow<Value extends string | number>({
  icon,
  label,
  options,
  value,
  error,
  onChange,
}: PickerRowProps<Value>): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isWheelVisible, setIsWheelVisible] = useState(false);

  const hasWheel = Platform.OS === 'ios';
  const valueText = options.find(option => option.value === value)?.label;
  const row = (
    <GroupRow
      icon={icon}
      label={label}
      value={valueText}
      error={error}
      onPress={() => setIsWheelVisible(true)}
    />
  );

  // The picker can report a numeric value as a string, so the option is looked up by index.
  function handleValueChange(_value: Value, index: number): void {
    const option = options[index];
    if (option) {
      onChange(option.value);
    }
  }

  const picker = (
    <Picker
      aria-label={label}
      // TalkBack reads this instead of the selected option.
      accessibilityLabel={hasWheel ? label : `${label}, ${valueText}`}
      prompt={label}
      selectedValue={value}
      onValueChange={handleValueChange}
      itemStyle={styles.wheelItem}
      style={!hasWheel && styles.overlay}
    >
      {options.map(option => (
        <Picker.Item
          key={option.value}
          label={option.label}
          value={option.value}
        />
      ))}
    </Picker>
  );

  if (hasWheel) {
    return (
      <View>
        {row}
        <WheelSheet
          isVisible={isWheelVisible}
          title={label}
          onClose={() => setIsWheelVisible(false)}
        >
          {picker}
        </WheelSheet>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden>{row}</View>
      {picker}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    wheelItem: { fontFamily: fonts.regular, color: colors.text },
    // The picker covers the row and receives its presses. TalkBack skips a view with opacity 0.
    overlay: {
      position: 'absolute',
      width: '100%',
      height: '100%',
      opacity: 0.01,
    },
  });
