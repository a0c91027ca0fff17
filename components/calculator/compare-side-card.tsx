import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { createOptions, type Option } from '@/components/shared/choice-group';
import { Dropdown } from '@/components/shared/dropdown';
import { FieldMessage } from '@/components/shared/field-frame';
import { AIR_LOCATION_LABELS } from '@/constants/labels';
import type { ComparedAir } from '@/domain/calculator/comparison';
import type { AirInput } from '@/hooks/use-air-input';
import type { FocusChain } from '@/hooks/use-focus-chain';
import { AIR_LOCATIONS, type AirLocation } from '@/types/records';

import { DryBulbField, InputKindDropdown, SecondInputField } from './air-fields';
import { bindAirField, getFirstIssue } from './bind-air-field';

const LOCATION_OPTIONS: Option<AirLocation | null>[] = [
  { value: null, label: 'No label' },
  ...createOptions(AIR_LOCATIONS, AIR_LOCATION_LABELS),
];
const SHORT_LOCATION_LABELS = { ...AIR_LOCATION_LABELS, dehuOutlet: 'Dehu outlet' };

export interface CompareSide extends ComparedAir {
  input: AirInput;
  setLocation: (location: AirLocation | null) => void;
}

interface CompareSideCardProps extends CompareSide {
  focusChain: FocusChain;
  keyboardNote: string | undefined;
}

/** Memoized, so that typing on one side does not re-render the other. */
export const CompareSideCard = memo(function CompareSideCard(props: CompareSideCardProps): ReactNode {
  const { letter, location, input, setLocation, focusChain, keyboardNote } = props;
  const locationLabel = location ? SHORT_LOCATION_LABELS[location] : 'Label';
  const sharedProps = { labelSuffix: letter, focusChain, keyboardNote };
  return (
    <Card className="px-2.5 pb-2.5 pt-0.5">
      <Dropdown
        label={`${letter}, ${locationLabel}`}
        sheetTitle={`Label for ${letter}`}
        options={LOCATION_OPTIONS}
        value={location}
        onChange={setLocation}
      >
        <View
          className={clsx(
            'mr-0.5 min-w-5.5 items-center rounded-sm p-1',
            letter === 'A' ? 'bg-series-orange' : 'bg-series-blue',
          )}
        >
          <AppText variant="badge" color="onAction">
            {letter}
          </AppText>
        </View>
        <AppText variant="strong" color={location ? 'text' : 'muted'} numberOfLines={1} className="flex-1">
          {locationLabel}
        </AppText>
      </Dropdown>
      <DryBulbField focusKey={`${letter}.dryBulb`} {...sharedProps} {...bindAirField(input, 'dryBulb')} />
      <InputKindDropdown kind={input.kind} airName={letter} onChange={input.setKind} />
      <SecondInputField
        kind={input.kind}
        focusKey={`${letter}.value`}
        {...sharedProps}
        {...bindAirField(input, 'value')}
      />
    </Card>
  );
});

/** A side's validation message, on that side of the screen. */
export function CompareSideMessage({ side }: { side: CompareSide }): ReactNode {
  const issue = getFirstIssue(side.input);
  if (!issue) return null;
  return (
    <FieldMessage
      message={`${side.letter}: ${issue.message}`}
      isHint={issue.isProvisional}
      className={clsx(side.letter === 'B' && 'text-right')}
    />
  );
}
