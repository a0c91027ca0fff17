/** Resolves the appearance setting to a colour scheme, for Tailwind classes and for the palette. */
import { colorScheme as nativewindColorScheme } from 'nativewind';
import { createContext, type ReactNode, useContext, useLayoutEffect } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from '@/constants/palette';
import type { Appearance } from '@/types/records';

const ColorSchemeContext = createContext<ColorScheme>('light');

export function AppearanceProvider({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // On a phone an explicit scheme overrides the system's, so 'system' must be passed through to keep
  // following it. In a browser NativeWind applies dark classes only for an explicit scheme.
  const nativewindScheme = Platform.OS === 'web' ? scheme : appearance;
  useLayoutEffect(() => nativewindColorScheme.set(nativewindScheme), [nativewindScheme]);

  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}

export function useResolvedScheme(): ColorScheme {
  return useContext(ColorSchemeContext);
}

export function usePalette(): Palette {
  return PALETTES[useResolvedScheme()];
}
