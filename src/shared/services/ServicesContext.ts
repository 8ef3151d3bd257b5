import { createContext, use } from 'react';

import type { Services } from './services';

export const ServicesContext = createContext<null | Services>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}
