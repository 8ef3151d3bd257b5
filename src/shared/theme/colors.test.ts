import { describe, expect, it } from 'vitest';

import { ACCENT_NAMES } from './accents';
import { type ColorRole, getThemeColors } from './colors';
import { TONE_ROLES } from './tones';

function getRelativeLuminance(hexColor: string): number {
  const getLinearChannel = (offset: number) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * getLinearChannel(1) + 0.7152 * getLinearChannel(3) + 0.0722 * getLinearChannel(5);
}

function getContrastRatio(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(getRelativeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

type RolePair = [foreground: ColorRole, background: ColorRole];

const createPairs = (foregrounds: ColorRole[], backgrounds: ColorRole[]) =>
  foregrounds.flatMap((foreground) =>
    backgrounds.map((background): RolePair => [foreground, background]),
  );

const SURFACE_ROLES: ColorRole[] = ['background', 'card', 'inset'];
const TEXT_PAIRS = [
  ...Object.values(TONE_ROLES).flatMap(({ container, content }) => [
    ...createPairs([content], SURFACE_ROLES),
    ...createPairs([content, 'text', 'textSecondary', 'accent'], [container]),
  ]),
  ...createPairs(['text'], SURFACE_ROLES),
  ...createPairs(['onAccent'], ['accent']),
  ...createPairs(['onToast', 'toastAction'], ['toast']),
];

it('computes the WCAG reference ratios', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(getContrastRatio('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(['light', 'dark'] as const)('%s color scheme', (colorScheme) => {
  describe.each(ACCENT_NAMES)('%s accent', (accentName) => {
    const colors = getThemeColors(colorScheme, accentName);
    const findPairsBelow = (minimumRatio: number, pairs: RolePair[]) =>
      pairs.filter(
        ([foreground, background]) =>
          getContrastRatio(colors[foreground], colors[background]) < minimumRatio,
      );

    it('gives every text pairing a contrast of at least 4.5:1', () => {
      expect(findPairsBelow(4.5, TEXT_PAIRS)).toEqual([]);
    });

    it('gives control outlines a contrast of at least 3:1', () => {
      expect(findPairsBelow(3, createPairs(['outline'], SURFACE_ROLES))).toEqual([]);
    });
  });
});
