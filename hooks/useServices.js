import {createContext, use} from 'react';

/** What the entry point passed to registerApp. */
export const DependenciesContext = createContext(null);

export const ServicesContext = createContext(null);

/** Returns the running services; see store/wiring/startServices.js. */
export function useServices() {
  return use(ServicesContext);
}
