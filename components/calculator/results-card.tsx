import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { SheetModal } from '@/components/shared/sheet-modal';
import { SheetPanel } from '@/components/shared/sheet-panel';
import { Touchable } from '@/components/shared/touchable';
import { NO_VALUE } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import type { Condition } from '@/domain/psychrometrics';
import { formatProperty, getPropertyLabel, getPropertyUnit } from '@/domain/units/air-properties';
import { useLayout } from '@/hooks/use-layout';

import { RESULT_EXPLANATIONS, type ResultProperty } from './explanations';

const GRID_PROPERTIES: ResultProperty[] = [
  'dewPoint',
  'wetBulb',
  'vaporPressure',
  'enthalpy',
  'specificVolume',
  'vpd',
];

export function ResultsCard({ condition }: { condition: Condition | null }): ReactNode {
  const { unitSystem } = useSettings();
  const { isLargeText, isNarrow } = useLayout();
  const [explainedProperty, setExplainedProperty] = useState<ResultProperty | null>(null);
  const closeSheet = (): void => setExplainedProperty(null);

  const regularWidth = isNarrow ? 'w-1/2' : 'w-1/3';
  const tileProps = { condition, onPress: setExplainedProperty };
  return (
    <Card className="pb-2">
      <View className="flex-row flex-wrap items-end justify-between border-b border-rule pb-1">
        <ResultTile property="humidityRatio" isHeadline {...tileProps} />
        <ResultTile property="rh" className={isLargeText ? 'w-full' : 'min-w-[33.33%]'} {...tileProps} />
      </View>
      <View className="flex-row flex-wrap pt-1.5">
        {GRID_PROPERTIES.map((property) => (
          <ResultTile
            key={property}
            property={property}
            className={isLargeText ? 'w-full py-1' : regularWidth}
            {...tileProps}
          />
        ))}
      </View>
      {explainedProperty && (
        <SheetModal onClose={closeSheet}>
          <SheetPanel
            title={getPropertyLabel(explainedProperty, unitSystem)}
            actions={<Button label="Done" onPress={closeSheet} className="grow" />}
          >
            <AppText>{RESULT_EXPLANATIONS[explainedProperty]}</AppText>
          </SheetPanel>
        </SheetModal>
      )}
    </Card>
  );
}

interface ResultTileProps {
  property: ResultProperty;
  condition: Condition | null;
  isHeadline?: boolean;
  className?: string;
  onPress: (property: ResultProperty) => void;
}

function ResultTile({ property, condition, isHeadline, className, onPress }: ResultTileProps): ReactNode {
  const { unitSystem } = useSettings();
  const label = getPropertyLabel(property, unitSystem);
  const unit = getPropertyUnit(property, unitSystem);
  const valueText = formatProperty(condition, property, unitSystem);
  const hasValue = valueText !== NO_VALUE;
  const headlineVariant = useLayout().isLargeText ? 'title' : 'display';
  const valueColor = isHeadline ? 'action' : 'text';
  return (
    <Touchable
      aria-label={hasValue ? `${label}, ${valueText} ${unit.symbol}` : `${label}, ${unit.symbol}, no value`}
      accessibilityHint={`In ${unit.spokenName}. Explains this value`}
      onPress={() => onPress(property)}
      className={clsx('max-w-full justify-center', className)}
    >
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <View className="flex-row flex-wrap items-baseline gap-x-1">
        <AppText
          isNumeric
          variant={isHeadline ? headlineVariant : 'value'}
          color={hasValue ? valueColor : 'muted'}
        >
          {valueText}
        </AppText>
        <AppText variant="label" color="muted">
          {unit.symbol}
        </AppText>
      </View>
    </Touchable>
  );
}
