import { lazy, type ComponentType } from 'react';

/** Most users never open a work mode, so the web app downloads its screens on first use. */
export function loadWorkScreen(screenName: keyof typeof import('./work_screens')): ComponentType {
  return lazy(async () => ({ default: (await import('./work_screens'))[screenName] }));
}
