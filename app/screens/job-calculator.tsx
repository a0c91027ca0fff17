import type { ReactNode } from 'react';

import { CalculatorView } from '@/components/calculator/calculator-view';
import type { ScreenProps } from '@/types/navigation';

export function JobCalculatorScreen({ route, navigation }: ScreenProps<'JobCalculator'>): ReactNode {
  return (
    <CalculatorView
      initialAir={route.params.air}
      defaultAltitudeFt={route.params.altitudeFt}
      onBack={navigation.goBack}
    />
  );
}
