import { xor } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/shared/button';
import { Card } from '@/components/shared/card';
import { ChoiceGroup, type Option } from '@/components/shared/choice-group';
import { SelectableRow } from '@/components/shared/selectable-row';
import { formatDate } from '@/domain/dates';
import type { Visit } from '@/types/records';

const SCOPE_OPTIONS: Option<'all' | 'chosen'>[] = [
  { value: 'all', label: 'All visits' },
  { value: 'chosen', label: 'Choose visits' },
];

interface VisitChoiceCardProps {
  visits: Visit[];
  /** Null for all visits. */
  chosenIds: string[] | null;
  onChange: (chosenIds: string[] | null) => void;
}

export function VisitChoiceCard({ visits, chosenIds, onChange }: VisitChoiceCardProps): ReactNode {
  const allIds = visits.map((visit) => visit.id);
  const isNoneChosen = chosenIds?.length === 0;
  return (
    <Card title="Visits">
      <ChoiceGroup
        label="Visits to include"
        options={SCOPE_OPTIONS}
        value={chosenIds ? 'chosen' : 'all'}
        onChange={(scope) => onChange(scope === 'all' ? null : (chosenIds ?? allIds))}
      />
      {chosenIds && (
        <View className="-mb-2">
          <Button
            label={isNoneChosen ? 'Select all' : 'Clear all'}
            variant="plain"
            onPress={() => onChange(isNoneChosen ? allIds : [])}
            className="-mr-2 self-end"
          />
          {visits.map((visit) => (
            <SelectableRow
              key={visit.id}
              role="checkbox"
              label={`Visit ${visit.seq}`}
              detail={formatDate(visit.visitedAt, 'dayTime')}
              isChecked={chosenIds.includes(visit.id)}
              onPress={() => onChange(xor(chosenIds, [visit.id]))}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
