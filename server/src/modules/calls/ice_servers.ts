import { createHmac } from 'node:crypto';
import { addHours, getUnixTime } from 'date-fns';
import type { AppContext } from '../../context/app_context.ts';
import type { IceServer } from './call_schemas.ts';

/** Long enough for a connection to be restarted late in a long call. */
const CREDENTIAL_LIFETIME_HOURS = 6;

/** The TURN credentials follow coturn's `use-auth-secret` scheme. */
export function listIceServers({ config, clock }: AppContext, userId: string): IceServer[] {
  const { stunUrls, turnServer } = config;
  const iceServers: IceServer[] = stunUrls.length > 0 ? [{ urls: stunUrls }] : [];
  if (turnServer) {
    const username = `${getUnixTime(addHours(clock.getNow(), CREDENTIAL_LIFETIME_HOURS))}:${userId}`;
    const credential = createHmac('sha1', turnServer.secret).update(username).digest('base64');
    iceServers.push({ urls: turnServer.urls, username, credential });
  }
  return iceServers;
}
