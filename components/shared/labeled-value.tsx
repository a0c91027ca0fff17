import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

export function LabeledValue({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <AppText>{value}</AppText>
    </View>
  );
}
