import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { NO_VALUE } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import type { Condition } from '@/domain/psychrometrics';
import {
  type AirProperty,
  formatProperty,
  getPropertyLabel,
  getPropertyUnit,
  subtractProperty,
} from '@/domain/units/air-properties';
import { formatSignedNumber } from '@/domain/units/numbers';
import { useLayout } from '@/hooks/use-layout';

const PROPERTIES: AirProperty[] = [
  'humidityRatio',
  'dryBulb',
  'rh',
  'dewPoint',
  'wetBulb',
  'vaporPressure',
  'enthalpy',
  'specificVolume',
  'vpd',
];

interface DifferenceTableProps {
  conditionA: Condition | null;
  conditionB: Condition | null;
}

export function DifferenceTable({ conditionA, conditionB }: DifferenceTableProps): ReactNode {
  const { unitSystem } = useSettings();
  const { isLargeText } = useLayout();
  const valueClassName = clsx('text-right', isLargeText ? 'grow' : 'w-[17%] min-w-14');
  const differenceClassName = clsx('text-right', isLargeText ? 'grow' : 'w-[21%] min-w-17');

  return (
    <View>
      <View aria-hidden className="flex-row justify-end pb-1.5">
        <AppText variant="badge" color="muted" className={valueClassName}>
          A
        </AppText>
        <AppText variant="badge" color="muted" className={valueClassName}>
          B
        </AppText>
        <AppText variant="badge" color="muted" className={differenceClassName}>
          B − A
        </AppText>
      </View>
      {PROPERTIES.map((property) => {
        const label = getPropertyLabel(property, unitSystem);
        const unit = getPropertyUnit(property, unitSystem);
        const textA = formatProperty(conditionA, property, unitSystem);
        const textB = formatProperty(conditionB, property, unitSystem);
        const difference = subtractProperty(conditionB, conditionA, property, unitSystem);
        const differenceText = formatSignedNumber(difference, unit.decimals);
        const spokenText = `${label}, A ${textA}, B ${textB}, B minus A ${differenceText}, ${unit.spokenName}`;
        return (
          <View
            key={property}
            accessible
            role="group"
            aria-label={spokenText.replaceAll(NO_VALUE, 'no value')}
            className="flex-row flex-wrap items-center border-t border-rule py-1.5"
          >
            <AppText variant="detail" className={isLargeText ? 'w-full' : 'flex-1'}>
              {label}{' '}
              {property !== 'humidityRatio' && (
                <AppText variant="detail" color="muted">
                  {unit.symbol}
                </AppText>
              )}
            </AppText>
            <AppText isNumeric className={valueClassName}>
              {textA}
            </AppText>
            <AppText isNumeric className={valueClassName}>
              {textB}
            </AppText>
            <AppText isNumeric variant="strong" className={differenceClassName}>
              {differenceText}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
