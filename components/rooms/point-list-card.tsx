import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/shared/app-text';
import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { IconButton } from '@/components/shared/icon-button';
import { useServices } from '@/contexts/services';
import { describeArchival, describeGoal, describeMaterial } from '@/domain/log/descriptions';
import { useAction } from '@/hooks/use-action';
import { movePoint } from '@/services/points';
import type { StackNavigation } from '@/types/navigation';
import type { Job, MoisturePoint } from '@/types/records';

interface PointListCardProps {
  job: Job;
  points: MoisturePoint[];
  onAdd: () => void;
  onEdit: (point: MoisturePoint) => void;
}

export function PointListCard({ job, points, onAdd, onEdit }: PointListCardProps): ReactNode {
  const services = useServices();
  const navigation = useNavigation<StackNavigation>();
  const { runAction } = useAction('Point not moved');
  const [isReordering, setIsReordering] = useState(false);
  const [archivedPoints, activePoints] = partition(points, (point) => point.archived);
  const isEditable = job.status === 'active';

  function renderButtons(point: MoisturePoint): ReactNode {
    if (isReordering && !point.archived) {
      const move = (offset: -1 | 1): void => runAction(() => movePoint(services, job.id, point.id, offset));
      return (
        <>
          <IconButton
            label={`Move up, ${point.label}`}
            icon={ArrowUp}
            surface="card"
            isDisabled={point === activePoints[0]}
            onPress={() => move(-1)}
          />
          <IconButton
            label={`Move down, ${point.label}`}
            icon={ArrowDown}
            surface="card"
            isDisabled={point === activePoints.at(-1)}
            onPress={() => move(1)}
          />
        </>
      );
    }
    return (
      <>
        <IconButton
          label={`Show trend, ${point.label}`}
          icon={ChartLine}
          surface="card"
          onPress={() => navigation.navigate('Trends', { jobId: job.id, pointId: point.id })}
        />
        {isEditable && (
          <IconButton
            label={`Edit point, ${point.label}`}
            icon={Pencil}
            surface="card"
            onPress={() => onEdit(point)}
          />
        )}
      </>
    );
  }

  return (
    <Card title="Moisture points" className="pb-1">
      {points.length === 0 && (
        <AppText color="muted" className="pb-2">
          No points yet. Add each spot that you will read with a meter at every visit.
        </AppText>
      )}
      {[...activePoints, ...archivedPoints].map((point) => (
        <View key={point.id} className="flex-row items-center border-t border-rule py-1">
          <View accessible className="flex-1 py-1">
            <AppText variant="strong" color={point.archived ? 'muted' : 'text'}>
              {point.label}
            </AppText>
            <AppText
              variant="detail"
              color="muted"
            >{`${describeMaterial(point)} · ${describeGoal(point.goalValue)}`}</AppText>
            {point.archived && (
              <AppText variant="badge" color="muted">
                {describeArchival(point)}
              </AppText>
            )}
          </View>
          {renderButtons(point)}
        </View>
      ))}
      {isEditable && (
        <View className="-mx-2 flex-row flex-wrap justify-between">
          <Button label="Add point" icon={Plus} variant="plain" onPress={onAdd} />
          {activePoints.length > 1 && (
            <Button
              label={isReordering ? 'Done' : 'Reorder'}
              icon={isReordering ? Check : ArrowUpDown}
              variant="plain"
              onPress={() => setIsReordering(!isReordering)}
            />
          )}
        </View>
      )}
    </Card>
  );
}
