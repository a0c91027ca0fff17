import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { GoalBadge } from '@/components/shared/badge';
import { CardSegment } from '@/components/shared/card';
import { FieldMessage } from '@/components/shared/field-frame';
import { NumberField } from '@/components/shared/number-field';
import { Touchable } from '@/components/shared/touchable';
import { STANDING_LABELS } from '@/constants/labels';
import { describeGoal, describeMaterial } from '@/domain/log/descriptions';
import { getStanding } from '@/domain/log/goals';
import { formatPreviousReading, type VisitPoint } from '@/domain/log/visit-layout';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useLayout } from '@/hooks/use-layout';
import { useRowEditor } from '@/hooks/use-row-editor';
import type { StackNavigation } from '@/types/navigation';

import { getFocusKey } from './field-order';
import { useOpenVisit } from './visit-context';

export function MoistureRow({ point, reading }: VisitPoint): ReactNode {
  const navigation = useNavigation<StackNavigation>();
  const { isLargeText, isNarrow } = useLayout();
  const { log, visit, editors, focusChain, readOnly } = useOpenVisit();
  const { values, hasRejectedText, bindField, getFieldError } = useRowEditor(
    editors.getMoistureEditor(reading),
  );
  const standing = getStanding(hasRejectedText ? null : values.value, point.goalValue);
  const error = getFieldError('value');
  useAnnouncement(error ?? (standing === 'noReading' ? null : STANDING_LABELS[standing]));

  const materialText = compact([describeMaterial(point), point.archived && 'Archived']).join(' · ');
  const goalText = compact([describeGoal(point.goalValue), formatPreviousReading(log, visit, point.id)]).join(
    ' · ',
  );
  const isStacked = isLargeText || isNarrow;
  return (
    <CardSegment>
      <View className="border-t border-rule py-2">
        <View className={clsx('gap-1.5', !isStacked && 'flex-row items-center')}>
          <Touchable
            aria-label={`${point.label}, ${materialText}, ${goalText}, show trend`}
            onPress={() => navigation.navigate('Trends', { jobId: log.job.id, pointId: point.id })}
            className={clsx(!isStacked && 'flex-1')}
          >
            <AppText variant="strong">{point.label}</AppText>
            <AppText variant="label" color="muted">
              {materialText}
            </AppText>
            <AppText variant="label" color="muted">
              {goalText}
            </AppText>
          </Touchable>
          <View className="flex-row flex-wrap items-center justify-end gap-2">
            <GoalBadge standing={standing} />
            <View className={isStacked ? 'w-36' : 'w-21'}>
              <NumberField
                label={point.label}
                labelSuffix="reading"
                isLabelHidden
                isInvalid={error !== null}
                keyboardNote={`${point.label}: ${goalText}`}
                focusChain={focusChain}
                focusKey={getFocusKey(reading, 'value')}
                readOnly={readOnly}
                {...bindField('value')}
              />
            </View>
          </View>
        </View>
        <FieldMessage message={error} className="text-right" />
      </View>
    </CardSegment>
  );
}
