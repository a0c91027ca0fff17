import { compact } from 'es-toolkit';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { Columns, FieldRow } from '@/components/shared/columns';
import { IconButton } from '@/components/shared/icon-button';
import { Screen } from '@/components/shared/screen';
import { ScrollBody } from '@/components/shared/scroll-body';
import { useSettings } from '@/contexts/settings';
import { BLANK_AIR_VALUES } from '@/domain/calculator/air-draft';
import { describeComparison } from '@/domain/calculator/comparison';
import { buildComparisonShapes } from '@/domain/charts/condition-markers';
import type { AirValues } from '@/domain/log/air';
import { useAirInput } from '@/hooks/use-air-input';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useFocusChain } from '@/hooks/use-focus-chain';
import type { AirLocation } from '@/types/records';

import { AltitudeButton } from './altitude-button';
import { getFirstIssue } from './bind-air-field';
import { type CompareSide, CompareSideCard, CompareSideMessage } from './compare-side-card';
import { DifferenceTable } from './difference-table';
import { PsychrometricCard } from './psychrometric-card';

const FOCUS_ORDER = ['A.dryBulb', 'A.value', 'B.dryBulb', 'B.value'];

interface CompareViewProps {
  initialAir: AirValues;
  initialAltitudeFt: number;
  onBack: () => void;
}

export function CompareView({ initialAir, initialAltitudeFt, onBack }: CompareViewProps): ReactNode {
  const [altitudeFt, setAltitudeFt] = useState(initialAltitudeFt);
  const [isSwapped, setIsSwapped] = useState(false);
  return (
    <Screen
      title="Compare"
      subtitle={<AltitudeButton altitudeFt={altitudeFt} onChange={setAltitudeFt} />}
      onBack={onBack}
      headerActions={
        <IconButton label="Swap A and B" icon={ArrowLeftRight} onPress={() => setIsSwapped(!isSwapped)} />
      }
    >
      <ScrollBody>
        <CompareCards initialAir={initialAir} altitudeFt={altitudeFt} isSwapped={isSwapped} />
      </ScrollBody>
    </Screen>
  );
}

interface CompareCardsProps {
  initialAir: AirValues;
  altitudeFt: number;
  isSwapped: boolean;
}

function CompareCards({ initialAir, altitudeFt, isSwapped }: CompareCardsProps): ReactNode {
  const { unitSystem } = useSettings();
  const focusChain = useFocusChain(FOCUS_ORDER);
  const firstSide = useSideState(initialAir, altitudeFt);
  const secondSide = useSideState(BLANK_AIR_VALUES, altitudeFt);
  const sideA: CompareSide = { letter: 'A', ...(isSwapped ? secondSide : firstSide) };
  const sideB: CompareSide = { letter: 'B', ...(isSwapped ? firstSide : secondSide) };

  const sentence = describeComparison(sideA, sideB, unitSystem);
  useAnnouncement(sentence ?? (getFirstIssue(sideA.input) ?? getFirstIssue(sideB.input))?.message ?? null);

  return (
    <>
      <FieldRow>
        {[sideA, sideB].map((side) => (
          <CompareSideCard
            key={side.letter}
            {...side}
            focusChain={focusChain}
            keyboardNote={side.input.isFocused && sentence ? sentence : undefined}
          />
        ))}
      </FieldRow>
      {/* The line is reserved, so that a message moves nothing. */}
      <View className="-my-2.5 min-h-5">
        <CompareSideMessage side={sideA} />
        <CompareSideMessage side={sideB} />
      </View>
      <Columns
        left={
          <Card>
            <AppText
              variant={sentence ? 'heading' : 'body'}
              color={sentence ? 'text' : 'muted'}
              className="min-h-11"
            >
              {sentence ?? 'Fill in both sides to see which air is drier.'}
            </AppText>
            <DifferenceTable conditionA={sideA.condition} conditionB={sideB.condition} />
          </Card>
        }
        right={
          <PsychrometricCard
            conditions={compact([sideA.condition, sideB.condition])}
            altitudeFt={altitudeFt}
            buildMarkers={(chart) => buildComparisonShapes(chart, [sideA, sideB])}
          />
        }
      />
    </>
  );
}

function useSideState(initialAir: AirValues, altitudeFt: number): Omit<CompareSide, 'letter'> {
  const input = useAirInput(initialAir, altitudeFt);
  const [location, setLocation] = useState<AirLocation | null>(null);
  return { input, condition: input.condition, location, setLocation };
}
