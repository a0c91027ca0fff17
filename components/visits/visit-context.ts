import { createContext } from 'react';

import { useRequiredContext } from '@/contexts/services';
import type { JobLog } from '@/domain/log/job-log';
import type { FocusChain } from '@/hooks/use-focus-chain';
import type { VisitEditors } from '@/services/autosave/visit-editors';
import type { Visit } from '@/types/records';

interface OpenVisit {
  /** Current in structure only: the values being typed are in `editors`. */
  log: JobLog;
  visit: Visit;
  editors: VisitEditors;
  focusChain: FocusChain;
  readOnly: boolean;
}

export const VisitContext = createContext<OpenVisit | null>(null);

export function useOpenVisit(): OpenVisit {
  return useRequiredContext(VisitContext, 'VisitContext');
}
