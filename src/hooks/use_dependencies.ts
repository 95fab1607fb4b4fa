import { createContext } from 'react';
import type { AppDependencies } from '@/lib/app_dependencies';
import { useRequiredContext } from './use_required_context';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'AppProviders');
}
