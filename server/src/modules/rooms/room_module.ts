import type { FeatureModule } from '../feature_module.ts';
import { messageRoutes, typingClientEvent } from './message_routes.ts';
import { canViewChatPhoto } from './message_service.ts';
import { historyChangedEvent, messageEvent, readEvent, roomChangedEvent, typingEvent } from './room_events.ts';
import { roomRoutes } from './room_routes.ts';

export const roomModule: FeatureModule = { name: 'rooms', routes: roomRoutes, serverEvents: [roomChangedEvent] };

export const messageModule: FeatureModule = {
  name: 'messages',
  routes: messageRoutes,
  serverEvents: [messageEvent, readEvent, typingEvent, historyChangedEvent],
  clientEvents: [typingClientEvent],
  mediaAccessRules: { chat: canViewChatPhoto },
};
