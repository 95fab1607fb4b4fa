import type { StartListening } from '@/store/app_store';
import { addCacheRefreshListeners } from './cache_refresh_service';
import { addCallListeners } from './call_service';
import { addChatListeners } from './chat_service';
import { addPaymentListeners } from './checkout_service';
import { addCourierListener } from './courier_service';
import { addOutboxListener } from './outbox_service';
import { addPostDraftListener } from './post_service';
import { addPushListeners } from './push_service';
import { addSessionListeners } from './session_service';

/** Registers every side effect that follows a Redux action. */
export function addListeners(startListening: StartListening): void {
  addCacheRefreshListeners(startListening);
  addCallListeners(startListening);
  addChatListeners(startListening);
  addCourierListener(startListening);
  addPaymentListeners(startListening);
  addOutboxListener(startListening);
  addPostDraftListener(startListening);
  addPushListeners(startListening);
  addSessionListeners(startListening);
}
