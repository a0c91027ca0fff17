import { uniq } from 'es-toolkit';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRequiredContext } from '@/contexts/services';
import type { JobLog } from '@/domain/log/job-log';
import type { FocusChain } from '@/hooks/use-focus-chain';
import type { VisitEditors } from '@/services/autosave/visit-editors';
import type { Visit } from '@/types/records';

import type { VisitField } from './field-order';

interface OpenVisit {
  /** Current in structure only: the values being typed are in `editors`. */
  log: JobLog;
  visit: Visit;
  fields: VisitField[];
  editors: VisitEditors;
  focusChain: FocusChain;
  readOnly: boolean;
}

export const VisitContext = createContext<OpenVisit | null>(null);

export function useOpenVisit(): OpenVisit {
  return useRequiredContext(VisitContext, 'VisitContext');
}

/** The tabs that have a field marked "Not saved": room ids, and null for the site. */
export function useUnsavedTabKeys(): (string | null)[] {
  const { fields, editors } = useOpenVisit();
  const recordIds = useStore(
    editors.autosaver.problemRecordIds,
    useShallow((ids) => ids),
  );
  return uniq(fields.filter((field) => recordIds.includes(field.recordId)).map((field) => field.roomId));
}
