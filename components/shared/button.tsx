import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { AppText, type TextColor } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { className: 'rounded-lg bg-action px-4', color: 'onAction' },
  secondary: { className: 'rounded-lg border border-field-outline bg-card px-4', color: 'action' },
  danger: { className: 'rounded-lg bg-danger px-4', color: 'onAction' },
  plain: { className: 'rounded-lg px-2', color: 'action' },
  plainDanger: { className: 'rounded-lg px-2', color: 'danger' },
  header: { className: 'rounded-full bg-header-control px-4', color: 'onHeader' },
  floating: { className: 'min-h-14 rounded-full bg-action px-5', color: 'onAction' },
} satisfies Record<string, { className: string; color: TextColor }>;

interface ButtonProps {
  label: string;
  /** Appended to `label` for screen readers, where several buttons share a label. */
  labelSuffix?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** Truncates a label that includes a name the user typed. */
  isSingleLine?: boolean;
  className?: string;
}

export function Button({
  label,
  labelSuffix,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  isBusy,
  isSingleLine,
  className,
}: ButtonProps): ReactNode {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={labelSuffix ? `${label}, ${labelSuffix}` : label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 py-2',
        variantClassName,
        className,
      )}
    >
      {icon && <Icon glyph={icon} color={color} />}
      <AppText
        variant="strong"
        color={color}
        numberOfLines={isSingleLine ? 1 : undefined}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
