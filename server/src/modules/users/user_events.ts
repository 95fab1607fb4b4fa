import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';

/** The user's roles, level or wallet balance changed. */
export const accountChangedEvent = defineServerEvent('account.changed', z.object({}));
