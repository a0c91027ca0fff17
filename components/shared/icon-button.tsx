import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  surface?: 'header' | 'card';
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  surface = 'header',
  isDisabled,
}: IconButtonProps): ReactNode {
  const isOnHeader = surface === 'header';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full',
        isOnHeader && 'bg-header-control',
      )}
    >
      <Icon glyph={icon} color={isOnHeader ? 'onHeader' : 'action'} />
    </Touchable>
  );
}
