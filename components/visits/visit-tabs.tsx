import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { HeaderTabs } from '@/components/shared/header-tabs';
import { useServices } from '@/contexts/services';
import { countFilledRows, type VisitLayout } from '@/domain/log/visit-layout';

interface VisitTabsProps {
  layout: VisitLayout;
  selectedRoomId: string | null;
  onSelect: (roomId: string | null) => void;
}

/** Subscribes to the stored records itself, so that a save updates the counts and not the whole screen. */
export function VisitTabs({ layout, selectedRoomId, onSelect }: VisitTabsProps): ReactNode {
  const records = useStore(useServices().jobStore.cache, (cache) => cache[layout.visit.jobId]);
  const tabs = (records ? countFilledRows(layout, records) : []).map(({ room, filledCount, rowCount }) => ({
    key: room?.id ?? null,
    label: room?.name ?? 'Site',
    suffix: filledCount === rowCount ? '✓' : `${filledCount}/${rowCount}`,
    spokenSuffix: `${filledCount}/${rowCount} filled in`,
  }));
  return <HeaderTabs tabs={tabs} selectedKey={selectedRoomId} onSelect={onSelect} />;
}
