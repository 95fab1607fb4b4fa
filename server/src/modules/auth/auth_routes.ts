import { z } from 'zod';
import { createTextSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { userSchema } from '../users/user_schemas.ts';
import { revokeSession } from './session_service.ts';
import { signInWithGoogle } from './sign_in_service.ts';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/auth/google',
    operationId: 'createSession',
    summary: 'Exchange a Google ID token for a session token',
    access: 'public',
    rateLimit: 'signIn',
    body: z.object({ idToken: createTextSchema(8_192).min(1) }),
    result: z.object({ token: z.string(), user: userSchema }),
    handler: ({ context, body }) => signInWithGoogle(context, body.idToken),
  }),
  defineRoute({
    method: 'delete',
    path: '/auth/session',
    operationId: 'deleteSession',
    summary: 'Sign out: revoke the session and close its sockets',
    access: 'user',
    handler: ({ context, caller }) => revokeSession(context, caller),
  }),
];
