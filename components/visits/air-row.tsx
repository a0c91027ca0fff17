import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DryBulbField, InputKindDropdown, SecondInputField } from '@/components/calculator/air-fields';
import { AppText } from '@/components/shared/app-text';
import { FieldRow } from '@/components/shared/columns';
import { FieldMessage } from '@/components/shared/field-frame';
import { Touchable } from '@/components/shared/touchable';
import { AIR_LOCATION_LABELS } from '@/constants/labels';
import { useSettings } from '@/contexts/settings';
import { findDryBulbIssue, findSecondInputIssue } from '@/domain/input/air-issues';
import { convertAirValues, getAirCondition, getGrainDepression } from '@/domain/log/air';
import type { Condition } from '@/domain/psychrometrics';
import { formatPropertyWithUnit } from '@/domain/units/air-properties';
import { formatNumber } from '@/domain/units/numbers';
import { UNITS } from '@/domain/units/units';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useRowEditor } from '@/hooks/use-row-editor';
import type { StackNavigation } from '@/types/navigation';
import type { AirReading } from '@/types/records';

import { getFocusKey } from './field-order';
import { useOpenVisit } from './visit-context';

export function AirRow({ reading }: { reading: AirReading }): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { unitSystem } = useSettings();
  const { log, editors, focusChain, readOnly } = useOpenVisit();
  const { isLargeText } = useLayout();
  const { altitudeFt } = log.job;
  const editor = editors.getAirEditor(reading);
  const { values, focusedField, bindField, getFieldError } = useRowEditor(editor);
  const condition = useTypedCondition(reading);

  const label = AIR_LOCATION_LABELS[reading.location];
  const moistureSymbol = UNITS[unitSystem].humidityRatio.symbol;
  const resultText = formatPropertyWithUnit(condition, 'humidityRatio', unitSystem);
  const error = getFieldError('dryBulbF') ?? getFieldError('inputValue');
  const rangeIssue =
    findDryBulbIssue(values.dryBulbF, unitSystem) ?? findSecondInputIssue(values, altitudeFt, unitSystem);
  const rangeHint = rangeIssue && `${rangeIssue.message} to work out ${moistureSymbol}. The reading is kept.`;
  useAnnouncement(error ?? rangeHint ?? (condition && resultText));

  const sharedProps = { labelSuffix: label, focusChain, readOnly, keyboardNote: `${label}: ${resultText}` };
  return (
    <View>
      <View className={clsx('flex-row items-center justify-between gap-x-2', isLargeText && 'flex-wrap')}>
        <AppText className={isLargeText ? 'w-full' : 'min-w-24 flex-1'}>{label}</AppText>
        {!readOnly && (
          <InputKindDropdown
            kind={values.inputKind}
            airName={label}
            sheetMessage={
              values.inputValue !== null && !condition
                ? 'This reading can’t be converted, so a change clears its second value.'
                : undefined
            }
            onChange={(kind) => editor.replaceValues(convertAirValues(values, kind, altitudeFt))}
          />
        )}
        <Touchable
          aria-label={`${condition ? resultText : `No ${moistureSymbol}`}, ${label}, open in calculator`}
          onPress={() => navigation.navigate('JobCalculator', { air: values, altitudeFt })}
          className="min-w-20 items-end justify-center"
        >
          <AppText isNumeric variant="strong" color={condition ? 'action' : 'muted'}>
            {resultText}
          </AppText>
        </Touchable>
      </View>
      <FieldRow>
        <DryBulbField
          isSigned
          focusKey={getFocusKey(reading, 'dryBulbF')}
          isInvalid={getFieldError('dryBulbF') !== null}
          {...sharedProps}
          {...bindField('dryBulbF')}
        />
        <SecondInputField
          kind={values.inputKind}
          focusKey={getFocusKey(reading, 'inputValue')}
          isInvalid={getFieldError('inputValue') !== null}
          {...sharedProps}
          {...bindField('inputValue')}
        />
      </FieldRow>
      {/* Every dry bulb starts below the range, as "7" before "70", so the hint waits until the field is left. */}
      <FieldMessage
        message={error ?? (focusedField === 'dryBulbF' && rangeIssue?.isProvisional ? null : rangeHint)}
        isHint={error === null}
      />
    </View>
  );
}

export function GrainDepressionLine({
  affected,
  outlet,
}: {
  affected: AirReading;
  outlet: AirReading;
}): ReactNode {
  const { unitSystem } = useSettings();
  const unit = UNITS[unitSystem].humidityRatio;
  const depression = getGrainDepression(useTypedCondition(affected), useTypedCondition(outlet), unitSystem);
  return (
    <View accessible className="mt-3 flex-row flex-wrap justify-between gap-x-2 border-t border-rule pt-2.5">
      <AppText color="muted">Grain depression</AppText>
      <AppText isNumeric variant="strong" color={depression === null ? 'muted' : 'text'}>
        {`${formatNumber(depression, unit.decimals)} ${unit.symbol}`}
      </AppText>
    </View>
  );
}

/** The condition that the row's fields show, which is none while either is rejected. */
function useTypedCondition(reading: AirReading): Condition | null {
  const { log, editors } = useOpenVisit();
  const { values, hasRejectedText } = useRowEditor(editors.getAirEditor(reading));
  return hasRejectedText ? null : getAirCondition(values, log.job.altitudeFt);
}
