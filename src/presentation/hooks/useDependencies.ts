import { createContext, use } from 'react';

import type { AppDependencies } from '../../core/dependencies/appDependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) throw new Error('useDependencies must be called inside DependenciesContext');
  return dependencies;
}
