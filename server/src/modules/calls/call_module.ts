import { defineClientEvent } from '../../realtime/events.ts';
import type { FeatureModule } from '../feature_module.ts';
import { expireCalls } from './call_ending.ts';
import { callAcceptEvent, callEndEvent, callInviteEvent, callSignalEvents } from './call_events.ts';
import { callRoutes } from './call_routes.ts';
import { relaySignal } from './call_service.ts';

export const callModule: FeatureModule = {
  name: 'calls',
  routes: callRoutes,
  jobs: [expireCalls],
  serverEvents: [callInviteEvent, callAcceptEvent, callEndEvent, ...callSignalEvents],
  clientEvents: callSignalEvents.map((event) =>
    defineClientEvent({ ...event, handler: ({ context, caller, data }) => relaySignal(context, caller, event, data) }),
  ),
};
