export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  gutter: 16,
} as const;

export const radii = {
  control: 12,
  field: 14,
  card: 18,
  sheet: 28,
  full: 999,
} as const;

export const sizes = {
  touchTarget: 44,
  /** Text fields and full-width buttons. */
  field: 52,
  /** Chips and small buttons, inside a `touchTarget`. */
  compactControl: 34,
  header: 52,
  tabBar: 58,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;
