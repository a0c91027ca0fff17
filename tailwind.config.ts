import { kebabCase, mapKeys, range } from 'es-toolkit';
import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

import { type Palette, PALETTES } from './constants/palette';
import { FONT_FAMILIES } from './constants/typography';

const colorNames = Object.keys(PALETTES.light).map(kebabCase);

function createColorVariables(palette: Palette): Record<string, string> {
  return mapKeys(palette, (_color, role) => `--color-${kebabCase(role)}`);
}

function createFontSize(sizePx: number, lineHeightPx: number): [string, string] {
  return [`${sizePx / 16}rem`, `${lineHeightPx / 16}rem`];
}

export default {
  content: { relative: true, files: ['./app/**/*.tsx', './components/**/*.{ts,tsx}'] },
  presets: [nativewindPreset],
  darkMode: 'class',
  // `font-bold` and its siblings select a font family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: {
      xs: createFontSize(12, 16),
      sm: createFontSize(13, 18),
      base: createFontSize(15, 21),
      lg: createFontSize(16, 22),
      xl: createFontSize(18, 24),
      '2xl': createFontSize(21, 27),
      '3xl': createFontSize(44, 52),
      // With a line height, iOS wraps and offsets the text of a single-line input.
      input: '1rem',
      'number-input': '1.3125rem',
    },
    // Spacing is in px, so that only text follows the system's font size.
    spacing: { px: '1px', ...Object.fromEntries(range(161).map((index) => [index / 2, `${index * 2}px`])) },
    borderRadius: { none: '0px', sm: '6px', md: '8px', lg: '12px', xl: '20px', full: '9999px' },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ':root': createColorVariables(PALETTES.light),
        '.dark:root': createColorVariables(PALETTES.dark),
      }),
    ),
  ],
} satisfies Config;
