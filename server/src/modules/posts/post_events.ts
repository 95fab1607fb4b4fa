import { z } from 'zod';
import { defineServerEvent } from '../../realtime/events.ts';

/** The user or one of their friends added or removed a post, or the user's story was viewed. */
export const postsChangedEvent = defineServerEvent('posts.changed', z.object({}));
