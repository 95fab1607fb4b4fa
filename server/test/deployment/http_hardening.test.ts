import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { createLogger } from '../../src/http/logging.ts';
import { rateLimitCounters } from '../../src/http/rate_limit_tables.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const webDirectory = await mkdtemp(path.join(tmpdir(), 'tuckin-web-'));
await mkdir(path.join(webDirectory, '_expo'));
await writeFile(path.join(webDirectory, 'index.html'), '<title>Tuckin</title>');
await writeFile(path.join(webDirectory, '_expo/app-1a2b.js'), '// app\n'.repeat(1_000));
afterAll(() => rm(webDirectory, { recursive: true }));

let logText = '';
const logger = createLogger('info', { write: (line) => (logText += line) });
const server = await startTestServer({
  webDirectory,
  logger,
  config: { corsOrigins: ['https://app.example'], trustedProxyCount: 1 },
});

describe('the web export', () => {
  it('answers a page load of a deep link with the app', async () => {
    const response = await server.anonymous.get('/wallet').accept('text/html');
    expect([response.text, response.headers['cache-control']]).toEqual(['<title>Tuckin</title>', 'no-cache']);
  });

  it('leaves the same path to the API for other requests', async () => {
    const user = await createUser(server);
    expect((await user.get('/wallet')).body.balance).toBe(0);
  });

  it('serves hashed files compressed and cached for a year', async () => {
    const { headers } = await server.anonymous.get('/_expo/app-1a2b.js').set('Accept-Encoding', 'gzip');
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': 'public, max-age=31536000, immutable',
    });
  });

  it('restricts scripts', async () => {
    const { headers } = await server.anonymous.get('/').accept('text/html');
    expect(headers['content-security-policy']).toContain("script-src 'self' https://accounts.google.com");
  });

  it('keeps popups connected to their opener', async () => {
    expect((await server.anonymous.get('/').accept('text/html')).headers).not.toHaveProperty(
      'cross-origin-opener-policy',
    );
  });
});

it.each([
  ['https://app.example', 'https://app.example'],
  ['https://other.example', undefined],
])('answers the origin %s with the CORS origin %s', async (origin, expectedOrigin) => {
  expect((await server.anonymous.get('/health').set('Origin', origin)).headers['access-control-allow-origin']).toBe(
    expectedOrigin,
  );
});

it('limits sign-ins by the address that the trusted proxy reports', async () => {
  await server.database
    .insert(rateLimitCounters)
    .values({ key: 'signIn:192.0.2.7', points: 1_200, expire: Date.now() + 3_600_000 });
  const response = await server.anonymous
    .post('/auth/google', { idToken: 'dev:ada' })
    .set('X-Forwarded-For', '192.0.2.99, 192.0.2.7');
  expect(response.body).toMatchObject({ status: 429, code: 'rate_limited' });
});

describe('the log', () => {
  it('has the request id, and neither the token nor the query string', async () => {
    const user = await createUser(server);
    const { headers } = await user.get('/venues', { lat: 12.3456, lng: 0 });
    await expect.poll(() => logText).toContain(headers['x-request-id']);
    expect(logText).not.toMatch(new RegExp(`${user.token}|12\\.3456`));
  });

  it('leaves out the parameters of a failed query', async () => {
    await server.database
      .execute(sql`select missing_column, ${'+15035550142'}`)
      .catch((error) => logger.error({ err: error }, 'Failed'));
    expect(logText).toContain('missing_column');
    expect(logText).not.toContain('+15035550142');
  });
});
