import type { Route } from '../http/route.ts';
import type { Job } from '../jobs/job.ts';
import type { ClientEvent, EventContract } from '../realtime/events.ts';
import type { MediaAccessRules } from './media/media_access.ts';

/** What a module adds to the server. `name` is its tag in the OpenAPI file. */
export interface FeatureModule {
  name: string;
  routes?: Route[];
  jobs?: Job[];
  serverEvents?: EventContract[];
  clientEvents?: ClientEvent[];
  mediaAccessRules?: MediaAccessRules;
}
