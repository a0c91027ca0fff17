import { type Context, createContext, useContext } from 'react';

import type { Services } from '@/services/container';
import type { PlatformAdapters } from '@/services/ports/platform';

/** Available from the first render, before the database opens. */
export const AdaptersContext = createContext<PlatformAdapters | null>(null);
export const ServicesContext = createContext<Services | null>(null);

export function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${contextName} has no provider above this component`);
  return value;
}

export function useAdapters(): PlatformAdapters {
  return useRequiredContext(AdaptersContext, 'AdaptersContext');
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
