import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANT_CLASSES = {
  display: 'font-bold text-3xl',
  title: 'font-bold text-2xl',
  value: 'font-semibold text-xl',
  heading: 'font-semibold text-lg',
  strong: 'font-semibold text-base',
  body: 'font-regular text-base',
  control: 'font-medium text-sm',
  detail: 'font-regular text-sm',
  label: 'font-medium text-xs',
  badge: 'font-semibold text-xs',
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  action: 'text-action',
  onAction: 'text-on-action',
  onHeader: 'text-on-header',
  onHeaderMuted: 'text-on-header-muted',
  atGoal: 'text-at-goal',
  aboveGoal: 'text-above-goal',
  danger: 'text-danger',
  tabIndicator: 'text-tab-indicator',
};

export type TextColor = keyof typeof COLOR_CLASSES;

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface AppTextProps extends Omit<TextProps, 'style'> {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
  /** Uses digits of equal width, so that values align and do not shift as they change. */
  isNumeric?: boolean;
}

/** Memoized, because most text on a screen is unchanged by a keystroke. */
export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  isNumeric,
  className,
  ...textProps
}: AppTextProps): ReactNode {
  return (
    <Text
      className={clsx('min-w-0', VARIANT_CLASSES[variant], COLOR_CLASSES[color], className)}
      style={isNumeric ? TABULAR_FIGURES : undefined}
      {...textProps}
    />
  );
});
