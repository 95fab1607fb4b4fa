import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useDependencies } from '@/hooks/use_dependencies';
import { useIsAppActive } from '@/hooks/use_is_app_active';
import { readPushPermission } from '@/services/push_service';

/** Opens the screen of a tapped push, and follows the permission, which the user can change in the system's settings. */
export function PushHandler(): null {
  const dispatch = useAppDispatch();
  const { pushProvider, reportError } = useDependencies();
  const isAppActive = useIsAppActive();
  const pathname = usePathname();
  const getPathname = useEffectEvent(() => pathname);

  useEffect(
    () =>
      pushProvider?.watchPushes({
        getCurrentPath: () => getPathname(),
        onOpenPath: (path) => router.navigate(path as Href),
      }),
    [pushProvider],
  );
  useEffect(() => {
    if (isAppActive) dispatch(readPushPermission()).catch(reportError);
  }, [dispatch, isAppActive, reportError]);
  return null;
}
