import { createContext, use, useSyncExternalStore } from 'react';

import type { Observable } from '@/libs/state/observable';
import type { Services } from '@/services/services';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('There is no ServicesContext above this component.');
  return services;
}

/** Watches one part of an observable. `select` must return something that is already there. */
export function useSlice<Value, Slice>(
  source: Observable<Value>,
  select: (value: Value) => Slice,
): Slice {
  return useSyncExternalStore(source.subscribe, () => select(source.get()));
}
