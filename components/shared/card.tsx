import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { PALETTES } from '@/constants/palette';

import { AppText } from './app-text';

export const CARD_SHADOW: ViewStyle = { boxShadow: `0px 1px 3px ${PALETTES.light.shadow}` };

interface CardProps {
  title?: string;
  /** Muted text opposite the title. */
  note?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, note, className, children }: CardProps): ReactNode {
  return (
    <View className={clsx('rounded-lg bg-card p-3.5', className)} style={CARD_SHADOW}>
      {title && (
        <View className="mb-1.5 flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText role="heading" variant="heading" className="shrink">
            {title}
          </AppText>
          {note && (
            <AppText variant="label" color="muted" className="shrink">
              {note}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

const SEGMENT_CLASSES = { top: 'rounded-t-lg pt-3.5', middle: '', bottom: 'mb-2.5 rounded-b-lg pb-1' };

/** A slice of a card whose rows are separate items of a virtualized list. */
export function CardSegment({
  position = 'middle',
  children,
}: {
  position?: keyof typeof SEGMENT_CLASSES;
  children?: ReactNode;
}): ReactNode {
  return <View className={clsx('min-h-3 bg-card px-3.5', SEGMENT_CLASSES[position])}>{children}</View>;
}
