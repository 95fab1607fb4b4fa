import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { getSignedMediaUrl } from '../../src/modules/media/media_urls.ts';
import { getBody } from '../support/api_client.ts';
import { createFriend } from '../support/friend_factories.ts';
import { getFileStatus, uploadPhoto } from '../support/media_factories.ts';
import { listIds } from '../support/post_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer({ config: { timeZone: 'America/New_York' } });

async function submitClaim(student, expiry = '2028-06-30') {
  const { id: mediaId } = await uploadPhoto(student);
  return {
    mediaId,
    ...(await getBody(
      student.post('/student-claims', { mediaId, name: 'Ada Test', school: 'Northgate College', expiry }),
    )),
  };
}

async function createClaim(studentColumns) {
  const student = await createUser(server, studentColumns);
  const agent = await createUser(server, { roles: ['agent'] });
  const claim = await submitClaim(student);
  const requestDecision = (status, reason) => agent.post(`/student-claims/${claim.id}/status`, { status, reason });
  return { student, agent, claim, requestDecision };
}

function getVerification(student) {
  return getBody(student.get('/me/student-verification'));
}

describe('a claim', () => {
  it('makes the user pending', async () => {
    const { student } = await createClaim();
    expect((await getBody(student.get('/me'))).studentStatus).toBe('pending');
  });

  it('gives the user its expiry when it is verified', async () => {
    const { student, requestDecision } = await createClaim();
    await getBody(requestDecision('verified'));
    expect(await getBody(student.get('/me'))).toMatchObject({ studentStatus: 'verified', studentExpiry: '2028-06-30' });
  });

  it('shows the reason when it is rejected', async () => {
    const { student, requestDecision } = await createClaim();
    await getBody(requestDecision('rejected', 'Too blurry'));
    expect((await getVerification(student)).latestClaim).toMatchObject({ status: 'rejected', reason: 'Too blurry' });
  });

  it('can be submitted again after a rejection', async () => {
    const { student, requestDecision } = await createClaim();
    await getBody(requestDecision('rejected'));
    await submitClaim(student);
    expect((await getBody(student.get('/me'))).studentStatus).toBe('pending');
  });

  it('cannot be verified once a newer claim has replaced it', async () => {
    const { student, requestDecision } = await createClaim();
    await submitClaim(student, '2035-06-30');
    expect((await requestDecision('verified')).status).toBe(404);
  });

  it('keeps the current eligibility when it is a rejected renewal', async () => {
    const { student, requestDecision } = await createClaim({ studentStatus: 'verified', studentExpiry: '2027-06-30' });
    await getBody(requestDecision('rejected'));
    expect((await getVerification(student)).eligibleUntil).toBe('2027-06-30');
  });

  it('takes one of two concurrent decisions', async () => {
    const { requestDecision } = await createClaim();
    const responses = await Promise.all([requestDecision('verified'), requestDecision('rejected')]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('cannot be reviewed by the agent who made it', async () => {
    const { student, claim } = await createClaim({ roles: ['agent'] });
    expect((await student.post(`/student-claims/${claim.id}/status`, { status: 'verified' })).status).toBe(403);
  });

  it('leaves the queue when it is decided', async () => {
    const { agent, claim, requestDecision } = await createClaim();
    await getBody(requestDecision('verified'));
    expect(await listIds(agent, '/student-claims', { limit: 100 })).not.toContain(claim.id);
  });
});

describe("a card's photo", () => {
  it('is served to an agent', async () => {
    const { agent, claim } = await createClaim();
    const { items } = await getBody(agent.get('/student-claims', { limit: 100 }));
    expect(await getFileStatus(items.find(({ id }) => id === claim.id).imageUrl)).toBe(200);
  });

  it('is not served to a friend, even at a URL signed for them', async () => {
    const { student, claim } = await createClaim();
    const friend = await createFriend(server, student);
    expect(await getFileStatus(getSignedMediaUrl(server.context, friend.id, claim.mediaId, 'full'))).toBe(404);
  });

  it('is deleted on the decision', async () => {
    const { claim, requestDecision } = await createClaim();
    await getBody(requestDecision('verified'));
    expect(existsSync(server.context.mediaStorage.getFilePath(claim.mediaId, 'full'))).toBe(false);
  });
});

it.each([
  ['2027-03-02T04:59:59Z', '2027-03-02'],
  ['2027-03-02T05:00:00Z', null],
])('at %s reports eligibility in New York until %s', async (now, expectedDate) => {
  const student = await createUser(server, { studentStatus: 'verified', studentExpiry: '2027-03-02' });
  server.clock.setNow(now);
  expect((await getVerification(student)).eligibleUntil).toBe(expectedDate);
});
