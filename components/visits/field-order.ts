/** The order in which Next moves through a visit: the site, then each room in turn. */
import type { VisitLayout } from '@/domain/log/visit-layout';
import { EQUIPMENT_TYPES } from '@/types/records';

const AIR_FIELDS = ['dryBulbF', 'inputValue'];

export interface VisitField {
  focusKey: string;
  recordId: string;
  roomId: string | null;
}

export function getFocusKey(record: { id: string }, field: string): string {
  return `${record.id}.${field}`;
}

export function listVisitFields(layout: VisitLayout): VisitField[] {
  const listFields = (
    roomId: string | null,
    record: { id: string },
    fields: readonly string[],
  ): VisitField[] =>
    fields.map((field) => ({ focusKey: getFocusKey(record, field), recordId: record.id, roomId }));
  return [
    ...layout.siteAir.flatMap((reading) => listFields(null, reading, AIR_FIELDS)),
    ...listFields(null, layout.visit, ['technician']),
    ...layout.rooms.flatMap(({ room, affected, outlet, points, equipment }) => [
      ...listFields(room.id, affected, AIR_FIELDS),
      ...listFields(room.id, outlet, AIR_FIELDS),
      ...points.flatMap(({ reading }) => listFields(room.id, reading, ['value'])),
      ...listFields(room.id, equipment, EQUIPMENT_TYPES),
    ]),
  ];
}
