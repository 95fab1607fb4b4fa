import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import { ApiError } from '../http/api_error.ts';

export interface GoogleIdentity {
  subject: string;
  name?: string;
  /** Set only when Google vouches that the account owns the address today. */
  verifiedEmail?: string;
}

export interface GoogleVerifier {
  verifyIdToken(idToken: string): Promise<GoogleIdentity>;
}

export const GOOGLE_KEY_SET_URL = new URL('https://www.googleapis.com/oauth2/v3/certs');
const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const KEY_SET_FAILURE_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
  sub: z.string(),
  name: z.string().optional(),
  email: z.string().toLowerCase().optional(),
  email_verified: z.boolean().optional(),
  hd: z.string().optional(),
});

function toIdentity(claims: z.infer<typeof claimsSchema>): GoogleIdentity {
  // `email_verified` proves current ownership only for Gmail and Workspace (`hd`) addresses.
  const isHostedByGoogle = claims.hd !== undefined || claims.email?.endsWith('@gmail.com');
  return {
    subject: claims.sub,
    name: claims.name,
    verifiedEmail: claims.email_verified && isHostedByGoogle ? claims.email : undefined,
  };
}

export function createGoogleVerifier(clientIds: string[], keySetUrl: URL): GoogleVerifier {
  const keySet = createRemoteJWKSet(keySetUrl);
  return {
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, keySet, {
          algorithms: ['RS256'],
          audience: clientIds,
          issuer: GOOGLE_ISSUERS,
          requiredClaims: ['sub', 'exp'],
        });
        return toIdentity(claimsSchema.parse(payload));
      } catch (error) {
        if (error instanceof errors.JOSEError && !KEY_SET_FAILURE_CODES.includes(error.code)) {
          throw new ApiError('invalid_id_token', `idToken was refused: ${error.message}`);
        }
        throw new ApiError('provider_unavailable', 'The Google key set could not be loaded', { cause: error });
      }
    },
  };
}
