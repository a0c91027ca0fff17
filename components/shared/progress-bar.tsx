import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

/** A labelled count above a thin bar. The text carries the meaning, so the bar is decorative. */
export function ProgressBar({
  label,
  count,
  total,
}: {
  label: string;
  count: number;
  total: number;
}): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText variant="label" color="muted" className="shrink">
          {label}
        </AppText>
        <AppText variant="strong">{`${count} of ${total}`}</AppText>
      </View>
      <View className="h-1 overflow-hidden rounded-full bg-rule">
        <View
          className="h-1 rounded-full bg-at-goal"
          style={{ width: `${total === 0 ? 0 : (100 * count) / total}%` }}
        />
      </View>
    </View>
  );
}
