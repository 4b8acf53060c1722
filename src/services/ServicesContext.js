import { createContext, use } from 'react';

export const ServicesContext = createContext(null);

/** Returns the server addresses and device adapters that the entry point passed to App. */
export function useServices() {
  return use(ServicesContext);
}
