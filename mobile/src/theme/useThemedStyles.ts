import type { Theme } from './theme';
import { useTheme } from './useTheme';

const stylesByFactory = new WeakMap<object, Map<Theme, unknown>>();

/** Calls `createStyles` once for each theme. Every instance of a component shares the result. */
export function useThemedStyles<Styles>(
  createStyles: (theme: Theme) => Styles,
): Styles {
  const theme = useTheme();
  const stylesByTheme = stylesByFactory.get(createStyles) ?? new Map();

  if (!stylesByTheme.has(theme)) {
    stylesByTheme.set(theme, createStyles(theme));
    stylesByFactory.set(createStyles, stylesByTheme);
  }
  return stylesByTheme.get(theme);
}
