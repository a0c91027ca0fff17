/** The row editors of one open visit, each created on first use. */
import { memoize, pick } from 'es-toolkit';

import { createAirRowRules } from '@/domain/input/air-row-rules';
import {
  equipmentRowRules,
  type EquipmentValues,
  moistureRowRules,
  type MoistureValues,
  type RowRules,
  visitDetailRules,
  type VisitDetailValues,
  visitTimeRules,
  type VisitTimeValues,
} from '@/domain/input/row-rules';
import type { AirValues } from '@/domain/log/air';
import type { Services } from '@/services/container';
import {
  saveAirReading,
  saveEquipmentCount,
  saveMoistureReading,
  saveVisitDetails,
} from '@/services/readings';
import { setVisitTime } from '@/services/visits';
import { EQUIPMENT_TYPES, type Job } from '@/types/records';

import { Autosaver } from './autosaver';
import { RowEditor } from './row-editor';

type EditorGetter<Values extends object> = (record: Values & { id: string }) => RowEditor<Values>;

export interface VisitEditors {
  autosaver: Autosaver;
  getAirEditor: EditorGetter<AirValues>;
  getMoistureEditor: EditorGetter<MoistureValues>;
  getEquipmentEditor: EditorGetter<EquipmentValues>;
  getDetailsEditor: EditorGetter<VisitDetailValues>;
  getTimeEditor: EditorGetter<VisitTimeValues>;
}

export function createVisitEditors(
  services: Services,
  job: Job,
  reportFailure: (error: unknown) => void,
): VisitEditors {
  const autosaver = new Autosaver(reportFailure);
  const airRowRules = createAirRowRules(job.altitudeFt, services.settingsStore.state.getState().unitSystem);

  function createEditorGetter<Values extends object>(
    selectValues: (record: NoInfer<Values>) => NoInfer<Values>,
    rules: RowRules<Values>,
    save: (services: Services, jobId: string, id: string, values: Values) => Promise<void>,
  ): EditorGetter<Values> {
    const createEditor: EditorGetter<Values> = (record) =>
      new RowEditor(
        record.id,
        selectValues(record),
        rules,
        (values) => save(services, job.id, record.id, values),
        autosaver,
      );
    return memoize(createEditor, { getCacheKey: (record) => record.id });
  }

  return {
    autosaver,
    getAirEditor: createEditorGetter(
      (record) => pick(record, ['dryBulbF', 'inputKind', 'inputValue']),
      airRowRules,
      saveAirReading,
    ),
    getMoistureEditor: createEditorGetter(
      (record) => pick(record, ['value']),
      moistureRowRules,
      saveMoistureReading,
    ),
    getEquipmentEditor: createEditorGetter(
      (record) => pick(record, EQUIPMENT_TYPES),
      equipmentRowRules,
      saveEquipmentCount,
    ),
    getTimeEditor: createEditorGetter(
      (record) => pick(record, ['visitedAt']),
      visitTimeRules,
      (_services, jobId, id, { visitedAt }) => setVisitTime(services, jobId, id, visitedAt),
    ),
    getDetailsEditor: createEditorGetter(
      (record) => pick(record, ['technician', 'notes']),
      visitDetailRules,
      saveVisitDetails,
    ),
  };
}
