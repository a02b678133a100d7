import { useCallback } from 'react';
import type { Dependencies } from '../services/Dependencies';
import { useDependencies } from './DependenciesContext';

/** Binds `action` to the app's dependencies. */
export function useAction<Parameters extends unknown[], Result>(
  action: (dependencies: Dependencies, ...parameters: Parameters) => Result,
): (...parameters: Parameters) => Result {
  const dependencies = useDependencies();
  return useCallback(
    (...parameters) => action(dependencies, ...parameters),
    [action, dependencies],
  );
}
