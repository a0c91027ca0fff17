import { clsx } from 'clsx';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

/** Two columns of cards on a tablet; `left` above `right` on a phone. */
export function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactNode {
  const { isWide } = useLayout();
  const columnClassName = clsx('gap-2.5', isWide && 'flex-1');
  return (
    <View className={isWide ? 'flex-row items-start gap-4' : 'gap-2.5'}>
      <View className={columnClassName}>{left}</View>
      <View className={columnClassName}>{right}</View>
    </View>
  );
}

/** Fields of equal width side by side, stacked when the text is large. */
export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View className={clsx('gap-2', !isLargeText && 'flex-row')}>
      {Children.map(children, (child) => (
        <View className={clsx(!isLargeText && 'flex-1')}>{child}</View>
      ))}
    </View>
  );
}
