import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { opacities } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import GroupRowContent from './GroupRowContent';
import Touchable from './Touchable';

interface SwitchRowProps {
  icon: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  /** Dims the switch and ignores presses while a change is being saved. */
  isBusy?: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because the native switch is smaller than a touch target. */
export default function SwitchRow({
  icon,
  label,
  description,
  value,
  isBusy = false,
  onChange,
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      aria-busy={isBusy}
      accessibilityHint={description}
      disabled={isBusy}
      onPress={() => onChange(!value)}
    >
      <GroupRowContent
        icon={icon}
        label={label}
        description={description}
        trailing={
          <View aria-hidden style={[styles.indicator, isBusy && styles.busy]}>
            <Switch
              value={value}
              thumbColor={colors.onAccent}
              trackColor={{ false: colors.border, true: colors.accent }}
              ios_backgroundColor={colors.border}
            />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
  busy: { opacity: opacities.disabled },
});
