import {use, useEffect, useState} from 'react';
import {startRuntime} from '../store/wiring/runtime';
import {DependenciesContext} from './useServices';

/** Runs the services while mounted. Returns null until the records are loaded. */
export function useRuntime() {
  const dependencies = use(DependenciesContext);
  const [services, setServices] = useState(null);
  const [startError, setStartError] = useState(null);

  useEffect(
    () =>
      startRuntime(dependencies, {
        onServices: setServices,
        onError: setStartError,
      }),
    [dependencies],
  );

  if (startError) {
    throw startError;
  }
  return services;
}
