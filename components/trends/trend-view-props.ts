import type { JobLog } from '@/domain/log/job-log';
import type { Room } from '@/types/records';

export interface TrendViewProps {
  log: JobLog;
  /** The rooms that the chips select. Memoized. */
  rooms: Room[];
  /** Null for "All rooms". */
  roomId: string | null;
  showsTable: boolean;
  /** A point to scroll to. */
  revealedPointId: string | undefined;
}
