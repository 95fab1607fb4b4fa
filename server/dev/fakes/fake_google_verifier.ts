import { ApiError } from '../../src/http/api_error.ts';
import type { GoogleVerifier } from '../../src/providers/google_verifier.ts';

export const FAKE_ADMIN_EMAIL = 'admin@tuckin.test';

/** Accepts the ID token `dev:<name>` as the Google account of that name. */
export const fakeGoogleVerifier: GoogleVerifier = {
  verifyIdToken(idToken) {
    const name = idToken.match(/^dev:(.{1,100})$/)?.[1];
    if (!name) return Promise.reject(new ApiError('invalid_id_token', 'idToken must have the form dev:<name>'));
    return Promise.resolve({ subject: idToken, name, verifiedEmail: `${name}@tuckin.test` });
  },
};
