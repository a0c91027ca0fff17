import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '@/constants/palette';
import { usePalette } from '@/contexts/appearance';

interface IconProps {
  glyph: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** Decorative: the control around it carries the accessible name. */
export const Icon = memo(function Icon({ glyph: Glyph, color = 'text', size = 20 }: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Glyph color={usePalette()[color]} size={size} />
    </View>
  );
});
