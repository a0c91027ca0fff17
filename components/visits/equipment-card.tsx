import type { ReactNode } from 'react';

import { Card } from '@/components/shared/card';
import { FieldRow } from '@/components/shared/columns';
import { FieldMessage } from '@/components/shared/field-frame';
import { NumberField } from '@/components/shared/number-field';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRowEditor } from '@/hooks/use-row-editor';
import { EQUIPMENT_TYPES, type EquipmentCount, type EquipmentType } from '@/types/records';

import { getFocusKey } from './field-order';
import { useOpenVisit } from './visit-context';

const SHORT_LABELS: Record<EquipmentType, string> = {
  dehus: 'Dehus',
  airMovers: 'Air movers',
  airScrubbers: 'Scrubbers',
};

export function EquipmentCard({ equipment }: { equipment: EquipmentCount }): ReactNode {
  const { editors, focusChain, readOnly } = useOpenVisit();
  const { bindField, getFieldError } = useRowEditor(editors.getEquipmentEditor(equipment));
  const error = EQUIPMENT_TYPES.map(getFieldError).find(Boolean) ?? null;
  useAnnouncement(error);
  return (
    <Card title="Equipment" note="Running when you leave" className="mb-2.5">
      <FieldRow>
        {EQUIPMENT_TYPES.map((type) => (
          <NumberField
            key={type}
            label={SHORT_LABELS[type]}
            isInvalid={getFieldError(type) !== null}
            focusChain={focusChain}
            focusKey={getFocusKey(equipment, type)}
            readOnly={readOnly}
            {...bindField(type)}
          />
        ))}
      </FieldRow>
      <FieldMessage message={error} />
    </Card>
  );
}
