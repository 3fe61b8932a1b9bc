import type { LucideIcon } from 'lucide-react-native';

export interface Action {
  label: string;
  /** A button ignores further presses until a returned promise settles. */
  onPress: () => unknown;
}

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
}

export interface OptionGroupProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  /** `null` selects no option. */
  value: Value | null;
  onChange: (value: Value) => void;
}
