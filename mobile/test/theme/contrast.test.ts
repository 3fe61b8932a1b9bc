import { darkColors, lightColors, toneRoles } from '../../src/theme/colors';
import type { ColorRole } from '../../src/theme/colors';
import { gradients } from '../../src/theme/gradients';

const TEXT_CONTRAST = 4.5;
const GRAPHIC_CONTRAST = 3;

function parseHex(hex: string) {
  const [red = 0, green = 0, blue = 0, alpha = 1] = (
    hex.match(/\w\w/g) ?? []
  ).map(pair => parseInt(pair, 16) / 255);
  return { channels: [red, green, blue], alpha };
}

/** Composites `layers`, bottom first. */
function compositeLayers(layers: string[]) {
  return layers
    .map(parseHex)
    .reduce(
      (below, { channels, alpha }) =>
        channels.map(
          (channel, index) => channel * alpha + below[index]! * (1 - alpha),
        ),
      [0, 0, 0],
    );
}

function getLuminance(layers: string[]) {
  const [red, green, blue] = compositeLayers(layers).map(channel =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getContrastRatio(foreground: string, backgroundLayers: string[]) {
  const values = [getLuminance([foreground]), getLuminance(backgroundLayers)];
  return (Math.max(...values) + 0.05) / (Math.min(...values) + 0.05);
}

const TEXT_ROLES: ColorRole[] = [
  'text',
  'textSecondary',
  'accentText',
  'danger',
  'success',
  'warning',
];
const GROUND_ROLES: ColorRole[] = [
  'background',
  'surface',
  'control',
  'floating',
];

type Pair = [foreground: ColorRole, backgroundLayers: ColorRole[]];

const PAIRS: Pair[] = [
  ...TEXT_ROLES.flatMap(text =>
    GROUND_ROLES.map((ground): Pair => [text, [ground]]),
  ),
  ...Object.values(toneRoles).flatMap(({ foreground, fill }): Pair[] => [
    [foreground, ['background', fill]],
    [foreground, ['surface', fill]],
  ]),
  ['onAccent', ['accent']],
  ['onSelected', ['selected']],
  ['text', ['raised']],
];

test('getContrastRatio returns 21 for white on black', () => {
  expect(getContrastRatio('#FFFFFF', ['#000000'])).toBeCloseTo(21);
});

describe.each([
  ['dark', darkColors],
  ['light', lightColors],
])('the %s theme', (_name, colors) => {
  test.each(PAIRS)('%s on %j meets WCAG AA', (foreground, layers) => {
    const ratio = getContrastRatio(
      colors[foreground],
      layers.map(role => colors[role]),
    );

    expect(ratio).toBeGreaterThanOrEqual(TEXT_CONTRAST);
  });
});

test.each(Object.entries(gradients))(
  'the midpoint of the %s gradient meets the WCAG ratio for graphics under white',
  (_name, [start, end]) => {
    const ratio = getContrastRatio(darkColors.onAccent, [start, `${end}80`]);

    expect(ratio).toBeGreaterThanOrEqual(GRAPHIC_CONTRAST);
  },
);
