import type { StartListening } from '@/store/app_store';
import { addCacheRefreshListeners } from './cache_refresh_service';
import { addCourierListener } from './courier_service';
import { addSessionListeners } from './session_service';
import { addTrackingListener } from './tracking_service';

/** Registers every side effect that follows a Redux action. */
export function addListeners(startListening: StartListening): void {
  addCacheRefreshListeners(startListening);
  addCourierListener(startListening);
  addSessionListeners(startListening);
  addTrackingListener(startListening);
}
