import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';

/** A claim was submitted or decided. It is sent to its user and to the agents. */
export const studentClaimsChangedEvent = defineServerEvent('student_claims.changed', z.object({}));
