import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo, useState } from 'react';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { ConfirmSheet } from '@/components/shared/confirm-sheet';
import { LinkRow } from '@/components/shared/link-row';
import { Notice } from '@/components/shared/notice';
import { useServices } from '@/contexts/services';
import { formatDate, setWallClock } from '@/domain/dates';
import { type Gap, listGaps } from '@/domain/report/gaps';
import type { Report } from '@/domain/report/report';
import { formatCount } from '@/domain/units/numbers';
import { createVisit } from '@/services/visits';
import type { StackNavigation } from '@/types/navigation';
import type { CalendarDate } from '@/types/records';

const TITLE = 'Before you share';
const INITIAL_GAP_COUNT = 4;
const GAPS_PER_EXPANSION = 20;

export function GapsCard({ report }: { report: Report }): ReactNode {
  const services = useServices();
  const navigation = useNavigation<StackNavigation>();
  const [shownCount, setShownCount] = useState(INITIAL_GAP_COUNT);
  const [missedDate, setMissedDate] = useState<CalendarDate | null>(null);
  const gaps = useMemo(() => listGaps(report), [report]);
  const jobId = report.log.job.id;

  function openGap({ target }: Gap): void {
    if ('missedDate' in target) setMissedDate(target.missedDate);
    else navigation.navigate('Visit', { jobId, ...target });
  }

  async function addMissedVisit(date: CalendarDate): Promise<void> {
    const visitId = await createVisit(services, jobId, setWallClock(report.preparedAt, date, '12:00'));
    setMissedDate(null);
    navigation.navigate('Visit', { jobId, visitId, roomId: null });
  }

  if (gaps.length === 0)
    return (
      <Card title={TITLE}>
        <Notice tone="atGoal" icon={Check} message="No missed days and no blank entries." />
      </Card>
    );
  return (
    <Card title={TITLE} note={formatCount(gaps.length, 'gap')} className="pb-1">
      <AppText variant="detail" color="muted" className="pb-2.5">
        A reader may ask about these. You can share without fixing them.
      </AppText>
      {gaps.slice(0, shownCount).map((gap) => (
        <LinkRow
          key={gap.key}
          label={gap.title}
          detail={gap.detail}
          hasDivider
          onPress={() => openGap(gap)}
        />
      ))}
      {gaps.length > shownCount && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setShownCount(shownCount + GAPS_PER_EXPANSION)}
          className="-ml-2 self-start"
        />
      )}
      {missedDate && (
        <ConfirmSheet
          title={`Add a visit on ${formatDate(missedDate, 'date')}?`}
          message="Use this for a visit that was made but not logged. It starts blank, at noon, and you can change its time."
          confirmLabel="Add visit"
          isDestructive={false}
          onConfirm={() => addMissedVisit(missedDate)}
          onCancel={() => setMissedDate(null)}
        />
      )}
    </Card>
  );
}
