import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

interface LinkRowProps {
  label: string;
  detail?: string;
  icon?: LucideIcon;
  hasDivider?: boolean;
  onPress: () => void;
}

/** A row of a card that leads to another screen or a sheet. */
export function LinkRow({ label, detail, icon, hasDivider, onPress }: LinkRowProps): ReactNode {
  return (
    <Touchable
      aria-label={compact([label, detail]).join(', ')}
      onPress={onPress}
      className={clsx('flex-row items-center gap-3 py-2', hasDivider && 'border-t border-rule')}
    >
      {icon && <IconTile icon={icon} />}
      <View className="flex-1">
        <AppText variant="strong">{label}</AppText>
        {detail && (
          <AppText variant="detail" color="muted">
            {detail}
          </AppText>
        )}
      </View>
      <Icon glyph={ChevronRight} color="muted" />
    </Touchable>
  );
}

/** Decorative, so it gives its space to the text when that is large. */
export function IconTile({ icon }: { icon: LucideIcon }): ReactNode {
  if (useLayout().isLargeText) return null;
  return (
    <View className="h-10 w-10 items-center justify-center rounded-full bg-action-soft">
      <Icon glyph={icon} color="action" />
    </View>
  );
}
