import { once } from 'node:events';
import express from 'express';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { afterAll, expect, it } from 'vitest';
import { createGoogleVerifier } from '../../src/providers/google_verifier.ts';

const googleKeys = await generateKeyPair('RS256');
const keySet = { keys: [{ ...(await exportJWK(googleKeys.publicKey)), kid: 'key-1' }] };
const keyServer = express()
  .get('/certs', (_request, response) => response.json(keySet))
  .listen(0, '127.0.0.1');
await once(keyServer, 'listening');
afterAll(() => keyServer.close());

const keyServerUrl = `http://127.0.0.1:${keyServer.address().port}`;
const verifier = createGoogleVerifier(['web-client', 'ios-client'], new URL('/certs', keyServerUrl));

function signIdToken(claims = {}, privateKey = googleKeys.privateKey) {
  const exp = Math.floor(Date.now() / 1000) + 3600;
  return new SignJWT({ sub: '1234', iss: 'https://accounts.google.com', aud: 'web-client', exp, ...claims })
    .setProtectedHeader({ alg: 'RS256', kid: 'key-1' })
    .sign(privateKey);
}

it.each([
  ['the web client', {}],
  ['the iOS client', { aud: 'ios-client' }],
  ['the issuer without a scheme', { iss: 'accounts.google.com' }],
])('accepts a token with %s', async (_description, claims) => {
  expect(await verifier.verifyIdToken(await signIdToken(claims))).toMatchObject({ subject: '1234' });
});

it.each([
  ['another audience', { aud: 'other-client' }],
  ['another issuer', { iss: 'https://accounts.example.com' }],
  ['a past expiry', { exp: 1_000 }],
  ['no expiry', { exp: undefined }],
])('refuses a token with %s', async (_description, claims) => {
  await expect(verifier.verifyIdToken(await signIdToken(claims))).rejects.toMatchObject({ code: 'invalid_id_token' });
});

it('refuses a token signed with another key', async () => {
  const idToken = await signIdToken({}, (await generateKeyPair('RS256')).privateKey);
  await expect(verifier.verifyIdToken(idToken)).rejects.toMatchObject({ code: 'invalid_id_token' });
});

it.each([
  [{ email: 'Ada@gmail.com', email_verified: true }, 'ada@gmail.com'],
  [{ email: 'ada@example.com', email_verified: true, hd: 'example.com' }, 'ada@example.com'],
  [{ email: 'ada@example.com', email_verified: true }, undefined],
  [{ email: 'ada@gmail.com', email_verified: false }, undefined],
])('reads the claims %j as the verified address %s', async (claims, expectedEmail) => {
  expect((await verifier.verifyIdToken(await signIdToken(claims))).verifiedEmail).toBe(expectedEmail);
});

it('reports an unavailable key set as a provider failure', async () => {
  const brokenVerifier = createGoogleVerifier(['web-client'], new URL('/missing', keyServerUrl));
  await expect(brokenVerifier.verifyIdToken(await signIdToken())).rejects.toMatchObject({
    code: 'provider_unavailable',
  });
});
