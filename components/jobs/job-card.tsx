import { compact } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Droplets from 'lucide-react-native/icons/droplets';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/shared/app-text';
import { Badge } from '@/components/shared/badge';
import { Button } from '@/components/shared/button';
import { CARD_SHADOW } from '@/components/shared/card';
import { FieldRow } from '@/components/shared/columns';
import { LabeledValue } from '@/components/shared/labeled-value';
import { IconTile } from '@/components/shared/link-row';
import { ProgressBar } from '@/components/shared/progress-bar';
import { Touchable } from '@/components/shared/touchable';
import { createTimestamp, formatRecentDate, formatShortDate } from '@/domain/dates';
import { formatCount } from '@/domain/units/numbers';
import type { JobSummary } from '@/services/job-list';

const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete job' }];

interface JobCardProps {
  job: JobSummary;
  onOpen: () => void;
  onDelete: () => void;
}

export function JobCard({ job, onOpen, onDelete }: JobCardProps): ReactNode {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const now = createTimestamp(new Date());
  const lossDate = formatShortDate(job.lossDate, now);
  const lastVisit = job.lastVisitedAt ? formatRecentDate(job.lastVisitedAt, now) : 'None yet';
  const isComplete = job.status === 'complete';
  const statusLabel = isComplete ? 'Complete' : formatCount(job.visitCount, 'visit');
  const { atGoal, total } = job.standings;

  function handleDelete(): void {
    swipeableRef.current?.close();
    onDelete();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={[CARD_SHADOW, { borderRadius: 12 }]}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <View className="w-36 pl-2">
          {isSwiped && (
            <Button
              label="Delete"
              labelSuffix={job.name}
              icon={Trash}
              variant="danger"
              onPress={handleDelete}
              className="flex-1"
            />
          )}
        </View>
      )}
    >
      <Touchable
        aria-label={compact([
          job.name,
          job.customerRef,
          statusLabel,
          `loss date ${lossDate}`,
          `last visit ${lastVisit}`,
          `points at goal ${atGoal} of ${total}`,
        ]).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={onDelete}
        // With a mouse or trackpad, the end of a swipe also arrives as a press.
        onPress={isSwiped ? undefined : onOpen}
        className="gap-2.5 rounded-lg bg-card p-3.5"
      >
        <View className="flex-row flex-wrap items-center gap-2.5">
          <IconTile icon={Droplets} />
          <View className="shrink grow basis-32">
            <AppText variant="heading" numberOfLines={2}>
              {job.name}
            </AppText>
            {job.customerRef && (
              <AppText variant="label" color="muted" numberOfLines={1}>
                {job.customerRef}
              </AppText>
            )}
          </View>
          <Badge
            label={statusLabel}
            tone={isComplete ? 'atGoal' : 'action'}
            icon={isComplete ? Check : undefined}
          />
        </View>
        <View className="rounded-md bg-field px-3 py-2">
          <FieldRow>
            <LabeledValue label="Loss date" value={lossDate} />
            <LabeledValue label="Last visit" value={lastVisit} />
          </FieldRow>
        </View>
        <ProgressBar label="Points at goal" count={atGoal} total={total} />
      </Touchable>
    </ReanimatedSwipeable>
  );
}
