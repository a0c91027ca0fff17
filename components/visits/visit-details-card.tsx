import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/card';
import { FieldRow } from '@/components/shared/columns';
import { DateTimeField } from '@/components/shared/date-time-field';
import { TextField } from '@/components/shared/text-field';
import { useServices } from '@/contexts/services';
import { formatDate, setWallClock } from '@/domain/dates';
import { useFailureToast } from '@/hooks/use-failure-toast';
import { useRowEditor } from '@/hooks/use-row-editor';
import { setVisitTime } from '@/services/visits';

import { getFocusKey } from './field-order';
import { useOpenVisit } from './visit-context';

export function VisitDetailsCard(): ReactNode {
  const services = useServices();
  const showFailure = useFailureToast();
  const { visit, editors, focusChain, readOnly } = useOpenVisit();
  const { bindField, getFieldError } = useRowEditor(editors.getDetailsEditor(visit));
  const { visitedAt } = visit;
  const date = formatDate(visitedAt, 'isoDate');
  const time = formatDate(visitedAt, 'isoTime');

  function saveTime(nextDate: string, nextTime: string): void {
    setVisitTime(services, visit.jobId, visit.id, setWallClock(visitedAt, nextDate, nextTime)).catch(
      (error: unknown) => showFailure('Visit time not changed', error),
    );
  }

  return (
    <Card title="Visit" className="mb-2.5">
      <View className="gap-2.5">
        <FieldRow>
          <DateTimeField
            label="Date"
            mode="date"
            value={date}
            valueText={formatDate(visitedAt, 'date')}
            onChange={(value) => saveTime(value, time)}
            readOnly={readOnly}
          />
          <DateTimeField
            label="Time"
            mode="time"
            value={time}
            valueText={formatDate(visitedAt, 'time')}
            onChange={(value) => saveTime(date, value)}
            readOnly={readOnly}
          />
        </FieldRow>
        <TextField
          label="Technician"
          autoCapitalize="words"
          autoCorrect={false}
          error={getFieldError('technician')}
          focusChain={focusChain}
          focusKey={getFocusKey(visit, 'technician')}
          readOnly={readOnly}
          {...bindField('technician')}
        />
        <TextField
          label="Notes"
          multiline
          error={getFieldError('notes')}
          readOnly={readOnly}
          {...bindField('notes')}
        />
      </View>
    </Card>
  );
}
