import { createContext } from 'react';

import type { Services } from '@/services/interfaces/services';

import { useRequiredContext } from './useRequiredContext';

export const ServicesContext = createContext<Services | null>(null);

/** Returns the services that the entry point passed to `App`. */
export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
