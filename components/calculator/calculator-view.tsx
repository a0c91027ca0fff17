import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';

import { Button } from '@/components/shared/button';
import { Columns } from '@/components/shared/columns';
import { IconButton } from '@/components/shared/icon-button';
import { Screen } from '@/components/shared/screen';
import { ScrollBody } from '@/components/shared/scroll-body';
import { useSettings } from '@/contexts/settings';
import { buildConditionShapes } from '@/domain/charts/condition-markers';
import { type AirValues, convertAirValues } from '@/domain/log/air';
import { formatPropertyWithUnit } from '@/domain/units/air-properties';
import { useAirInput } from '@/hooks/use-air-input';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import type { StackNavigation } from '@/types/navigation';

import { AltitudeButton } from './altitude-button';
import { getFirstIssue } from './bind-air-field';
import { InputsCard } from './inputs-card';
import { PsychrometricCard } from './psychrometric-card';
import { ResultsCard } from './results-card';
import { SurfaceCard } from './surface-card';

interface CalculatorViewProps {
  initialAir: AirValues;
  /** From Settings or the job; the user can override it for this calculation. */
  defaultAltitudeFt: number;
  onBack?: () => void;
}

export function CalculatorView({ initialAir, defaultAltitudeFt, onBack }: CalculatorViewProps): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { isLargeText, isNarrow } = useLayout();
  const [altitudeFt, setAltitudeFt] = useState(defaultAltitudeFt);
  const [appliedDefaultFt, setAppliedDefaultFt] = useState(defaultAltitudeFt);
  // A new default replaces an override, which the user would otherwise have to undo by hand.
  if (defaultAltitudeFt !== appliedDefaultFt) {
    setAppliedDefaultFt(defaultAltitudeFt);
    setAltitudeFt(defaultAltitudeFt);
  }

  const currentAirRef = useRef<AirValues>(null);
  const compareProps = {
    label: 'Compare',
    icon: Columns2,
    onPress: () => navigation.navigate('Compare', { air: currentAirRef.current ?? initialAir, altitudeFt }),
  };
  return (
    <Screen
      title="Calculator"
      subtitle={<AltitudeButton altitudeFt={altitudeFt} onChange={setAltitudeFt} />}
      onBack={onBack}
      headerActions={
        isLargeText || isNarrow || onBack ? (
          <IconButton {...compareProps} />
        ) : (
          <Button variant="header" {...compareProps} />
        )
      }
    >
      <ScrollBody>
        <CalculatorCards initialAir={initialAir} altitudeFt={altitudeFt} currentAirRef={currentAirRef} />
      </ScrollBody>
    </Screen>
  );
}

interface CalculatorCardsProps {
  initialAir: AirValues;
  altitudeFt: number;
  currentAirRef: Ref<AirValues>;
}

/** Holds the typed text, so that a keystroke does not re-render the header or the scroll view. */
function CalculatorCards({ initialAir, altitudeFt, currentAirRef }: CalculatorCardsProps): ReactNode {
  const { unitSystem } = useSettings();
  const input = useAirInput(initialAir, altitudeFt);
  const { condition } = input;
  const headline = condition ? formatPropertyWithUnit(condition, 'humidityRatio', unitSystem) : undefined;
  useAnnouncement(headline ?? getFirstIssue(input)?.message ?? null);

  useImperativeHandle(currentAirRef, () => {
    const convertedAir = convertAirValues(input.values, input.kind, altitudeFt);
    // Air with no vapor has no dew point, so it keeps the input that it was typed with.
    return condition && convertedAir.inputValue === null ? input.values : convertedAir;
  });

  return (
    <Columns
      left={
        <>
          <InputsCard input={input} keyboardNote={headline} />
          <ResultsCard condition={condition} />
        </>
      }
      right={
        <>
          <PsychrometricCard
            conditions={condition ? [condition] : []}
            altitudeFt={altitudeFt}
            buildMarkers={(chart) => (condition ? buildConditionShapes(chart, condition, unitSystem) : [])}
          />
          <SurfaceCard condition={condition} />
        </>
      }
    />
  );
}
