import { compact } from 'es-toolkit';
import { type ReactNode, useMemo, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Card } from '@/components/shared/card';
import { ChoiceGroup, type Option } from '@/components/shared/choice-group';
import { Columns } from '@/components/shared/columns';
import { ScrollBody } from '@/components/shared/scroll-body';
import { SelectableRow } from '@/components/shared/selectable-row';
import { useSettings } from '@/contexts/settings';
import { createTimestamp } from '@/domain/dates';
import type { JobLog } from '@/domain/log/job-log';
import { buildReport, type Report } from '@/domain/report/report';
import { formatCount } from '@/domain/units/numbers';
import type { ExportFormat } from '@/services/export/export-report';

import { GapsCard } from './gaps-card';
import { ShareBar } from './share-bar';
import { VisitChoiceCard } from './visit-choice-card';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'pdf', label: 'PDF' },
  { value: 'csv', label: 'CSV' },
];

export function ExportForm({ log }: { log: JobLog }): ReactNode {
  const settings = useSettings();
  const [format, setFormat] = useState<ExportFormat>('pdf');
  const [includesPhotos, setIncludesPhotos] = useState(true);
  const [chosenVisitIds, setChosenVisitIds] = useState<string[] | null>(null);
  const report = useMemo(() => {
    const visitIds = chosenVisitIds ?? log.visits.map((visit) => visit.id);
    return buildReport(log, { visitIds, includesPhotos }, settings, createTimestamp(new Date()));
  }, [log, chosenVisitIds, includesPhotos, settings]);

  const formatCard = (
    <Card title="Format">
      <ChoiceGroup label="Format" options={FORMAT_OPTIONS} value={format} onChange={setFormat} />
      {format === 'pdf' && log.photos.length > 0 && (
        <SelectableRow
          role="checkbox"
          label="Include photos"
          isChecked={includesPhotos}
          onPress={() => setIncludesPhotos(!includesPhotos)}
        />
      )}
      <AppText variant="detail" color="muted" className="pt-2">
        {describeFile(report, format)}
      </AppText>
    </Card>
  );
  return (
    <>
      <ScrollBody>
        <Columns
          left={
            <>
              {formatCard}
              <VisitChoiceCard visits={log.visits} chosenIds={chosenVisitIds} onChange={setChosenVisitIds} />
            </>
          }
          right={report.log.visits.length > 0 && <GapsCard report={report} />}
        />
      </ScrollBody>
      <ShareBar report={report} format={format} />
    </>
  );
}

function describeFile({ log, jobVisitCount, unitSystem }: Report, format: ExportFormat): string {
  if (log.visits.length === 0) return 'Choose at least one visit.';
  const contents = compact([
    `${log.visits.length} of ${formatCount(jobVisitCount, 'visit')}`,
    formatCount(log.rooms.length, 'room'),
    formatCount(log.points.filter((point) => !point.archived).length, 'point'),
    format === 'pdf' && formatCount(log.photos.length, 'photo'),
  ]).join(', ');
  const kind =
    format === 'pdf'
      ? 'A room-by-room report with charts'
      : 'A spreadsheet of moisture, air and equipment readings';
  return `${kind}, in ${unitSystem} units: ${contents}.`;
}
