import type { ReactNode } from 'react';

import { CompareView } from '@/components/calculator/compare-view';
import type { ScreenProps } from '@/types/navigation';

export function CompareScreen({ route, navigation }: ScreenProps<'Compare'>): ReactNode {
  return (
    <CompareView
      initialAir={route.params.air}
      initialAltitudeFt={route.params.altitudeFt}
      onBack={navigation.goBack}
    />
  );
}
