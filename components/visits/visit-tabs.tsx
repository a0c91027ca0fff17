import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { HeaderTabs } from '@/components/shared/header-tabs';
import { useServices } from '@/contexts/services';
import { getSectionLabel } from '@/domain/log/descriptions';
import { countFilledRows, type VisitLayout } from '@/domain/log/visit-layout';

import { useOpenVisit, useUnsavedTabKeys } from './visit-context';

interface VisitTabsProps {
  layout: VisitLayout;
  selectedRoomId: string | null;
  onSelect: (roomId: string | null) => void;
}

/** Subscribes to the stored records itself, so that a save updates the counts and not the whole screen. */
export function VisitTabs({ layout, selectedRoomId, onSelect }: VisitTabsProps): ReactNode {
  const records = useStore(useServices().jobStore.cache, (cache) => cache[layout.visit.jobId]);
  const { log } = useOpenVisit();
  const unsavedKeys = useUnsavedTabKeys();
  const tabs = (records ? countFilledRows(layout, records) : []).map(({ room, filledCount, rowCount }) => {
    const tab = { key: room?.id ?? null, label: getSectionLabel(log, room) };
    if (unsavedKeys.includes(tab.key)) return { ...tab, suffix: '· Not saved', spokenSuffix: 'not saved' };
    const countText = `${filledCount}/${rowCount}`;
    return {
      ...tab,
      suffix: filledCount === rowCount ? '✓' : countText,
      spokenSuffix: `${countText} filled in`,
    };
  });
  return <HeaderTabs tabs={tabs} selectedKey={selectedRoomId} onSelect={onSelect} />;
}
