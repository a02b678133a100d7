import { createContext, useContext } from 'react';
import type { Dependencies } from '../services/Dependencies';

export const DependenciesContext = createContext<Dependencies | null>(null);

/** For the hooks in this directory. Components use those hooks instead. */
export function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies requires a DependenciesContext ancestor');
  return dependencies;
}
