import { getCountryCallingCode, type CountryCode } from 'libphonenumber-js/min';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { radii, sizes } from '../../theme/metrics';
import type { Theme } from '../../theme/theme';
import { useThemedStyles } from '../../theme/useThemedStyles';
import AppText from './AppText';
import CountrySheet from './CountrySheet';
import Icon from './Icon';
import {
  applyCountrySelection,
  applyPhoneInput,
  type PhoneFieldValue,
} from './phoneInput';
import TextField, { type TextFieldProps } from './TextField';
import Touchable from './Touchable';

export type { PhoneFieldValue };

interface PhoneFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChange' | 'onChangeText' | 'leading'
> {
  value: PhoneFieldValue;
  onChange: (value: PhoneFieldValue) => void;
}

export default function PhoneField({
  value,
  onChange,
  ...fieldProps
}: PhoneFieldProps): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const countryLabel = `${value.country} +${getCountryCallingCode(value.country)}`;

  function handleCountryPress(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  function handleCountrySelect(country: CountryCode): void {
    setIsSheetVisible(false);
    onChange(applyCountrySelection(value, country));
  }

  return (
    <View>
      <TextField
        keyboardType="phone-pad"
        autoCorrect={false}
        {...fieldProps}
        value={value.text}
        onChangeText={text => onChange(applyPhoneInput(value, text))}
        leading={
          <Touchable
            aria-label={`Country, ${countryLabel}`}
            onPress={handleCountryPress}
            style={styles.country}
          >
            <AppText variant="bodyLarge">{countryLabel}</AppText>
            <Icon icon={ChevronDown} size={16} />
          </Touchable>
        }
      />
      <CountrySheet
        isVisible={isSheetVisible}
        value={value.country}
        onSelect={handleCountrySelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    country: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: sizes.field,
      paddingHorizontal: 14,
      borderRadius: radii.field,
      backgroundColor: colors.control,
    },
  });
