import type { ReactNode } from 'react';

import { CalculatorView } from '@/components/calculator/calculator-view';
import { useSettings } from '@/contexts/settings';
import { BLANK_AIR_VALUES } from '@/domain/calculator/air-draft';

export function CalculatorScreen(): ReactNode {
  return <CalculatorView initialAir={BLANK_AIR_VALUES} defaultAltitudeFt={useSettings().defaultAltitudeFt} />;
}
