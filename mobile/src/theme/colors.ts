export interface Colors {
  background: string;
  /** Cards and sheets. */
  surface: string;
  /** Inputs and secondary buttons. */
  control: string;
  /** The selected segment of a segmented control. */
  raised: string;
  /** The tab bar and toasts. */
  floating: string;
  border: string;
  separator: string;
  text: string;
  textSecondary: string;
  /** A fill under `onAccent`. Text and icons use `accentText`. */
  accent: string;
  onAccent: string;
  accentText: string;
  danger: string;
  success: string;
  warning: string;
  /** The fill of the active tab or chip, under `onSelected`. */
  selected: string;
  onSelected: string;
  /** Translucent fills, each under text of the same tone. */
  accentTint: string;
  dangerTint: string;
  successTint: string;
  warningTint: string;
  backdrop: string;
  shadow: string;
}

export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#000000',
  surface: '#161618',
  control: '#262626',
  raised: '#3A3A3A',
  floating: '#1C1C1E',
  border: '#3A3A3A',
  separator: '#2A2A2C',
  text: '#FFFFFF',
  textSecondary: '#9A9AA0',
  accent: '#655BF7',
  onAccent: '#FFFFFF',
  accentText: '#A39DFF',
  danger: '#FF7A85',
  success: '#4FD1A1',
  warning: '#FFC15E',
  selected: '#E8E8E8',
  onSelected: '#111111',
  accentTint: '#8178FB2E',
  dangerTint: '#FF7A8526',
  successTint: '#4FD1A126',
  warningTint: '#FFC15E26',
  backdrop: '#00000099',
  shadow: '#00000080',
};

export const lightColors: Colors = {
  background: '#FFFFFF',
  surface: '#F5F5F8',
  control: '#ECECF1',
  raised: '#FFFFFF',
  floating: '#FFFFFF',
  border: '#DCDCE3',
  separator: '#E4E4EA',
  text: '#111111',
  textSecondary: '#63636B',
  accent: '#655BF7',
  onAccent: '#FFFFFF',
  accentText: '#5146E0',
  danger: '#C22738',
  success: '#0A7350',
  warning: '#8A5700',
  selected: '#111111',
  onSelected: '#FFFFFF',
  accentTint: '#5146E024',
  dangerTint: '#C227381A',
  successTint: '#0A73501F',
  warningTint: '#8A570021',
  backdrop: '#00000066',
  shadow: '#00000024',
};

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const toneRoles = {
  accent: { foreground: 'accentText', fill: 'accentTint' },
  success: { foreground: 'success', fill: 'successTint' },
  warning: { foreground: 'warning', fill: 'warningTint' },
  danger: { foreground: 'danger', fill: 'dangerTint' },
  neutral: { foreground: 'textSecondary', fill: 'control' },
} as const satisfies Record<Tone, { foreground: ColorRole; fill: ColorRole }>;
