import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/shared/card';
import { FieldRow } from '@/components/shared/columns';
import { DateTimeField } from '@/components/shared/date-time-field';
import { FieldMessage } from '@/components/shared/field-frame';
import { TextField } from '@/components/shared/text-field';
import { createTimestamp, formatDate, setWallClock } from '@/domain/dates';
import { describeImplausibleDate } from '@/domain/log/descriptions';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRowEditor } from '@/hooks/use-row-editor';

import { getFocusKey } from './field-order';
import { useOpenVisit } from './visit-context';

export function VisitDetailsCard(): ReactNode {
  const { visit, editors, focusChain, readOnly } = useOpenVisit();
  const { bindField, getFieldError } = useRowEditor(editors.getDetailsEditor(visit));
  return (
    <Card title="Visit" className="mb-2.5">
      <View className="gap-2.5">
        <VisitTimeFields />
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

function VisitTimeFields(): ReactNode {
  const { log, visit, editors, readOnly } = useOpenVisit();
  const editor = editors.getTimeEditor(visit);
  const { values, getFieldError } = useRowEditor(editor);
  const { visitedAt } = values;
  const date = formatDate(visitedAt, 'isoDate');
  const time = formatDate(visitedAt, 'isoTime');
  const error = getFieldError('visitedAt');
  const message = error ?? describeImplausibleDate(visitedAt, log.job.lossDate, createTimestamp(new Date()));
  useAnnouncement(message);

  function saveTime(nextDate: string, nextTime: string): void {
    editor.replaceValues({ visitedAt: setWallClock(visitedAt, nextDate, nextTime) });
  }

  return (
    <View>
      <FieldRow>
        <DateTimeField
          label="Date"
          mode="date"
          value={date}
          valueText={formatDate(visitedAt, 'date')}
          onChange={(value) => saveTime(value, time)}
          isInvalid={error !== null}
          readOnly={readOnly}
        />
        <DateTimeField
          label="Time"
          mode="time"
          value={time}
          valueText={formatDate(visitedAt, 'time')}
          onChange={(value) => saveTime(date, value)}
          isInvalid={error !== null}
          readOnly={readOnly}
        />
      </FieldRow>
      <FieldMessage message={message} />
    </View>
  );
}
