import type { Config, User } from '@/generated/api';
import { useAppSelector } from './use_app_store';

/** The signed-in user. Only screens behind sign-in may call it. */
export function useAccount(): User {
  const user = useAppSelector((state) => state.account.user);
  if (!user) throw new Error('useAccount was called while signed out');
  return user;
}

/** The deployment's settings. Only screens behind sign-in may call it. */
export function useConfig(): Config {
  const config = useAppSelector((state) => state.account.config);
  if (!config) throw new Error('useConfig was called before the configuration was loaded');
  return config;
}
