import { useEffect, useRef } from 'react';

import { useAdapters } from '@/contexts/services';
import { spellOutUnits } from '@/domain/units/units';

const TYPING_PAUSE_MS = 700;

/** Speaks `message` when it has changed since mount and then stayed the same for a pause in typing. */
export function useAnnouncement(message: string | null): void {
  const { screenReader } = useAdapters();
  const lastMessageRef = useRef(message);
  useEffect(() => {
    if (message === lastMessageRef.current) return undefined;
    const timeout = setTimeout(() => {
      lastMessageRef.current = message;
      if (message) screenReader.announceMessage(spellOutUnits(message));
    }, TYPING_PAUSE_MS);
    return () => clearTimeout(timeout);
  }, [message, screenReader]);
}
