import { expect, it } from 'vitest';
import { generateCardPhoto } from '../../dev/fixtures/card_generator.ts';
import { getBody } from '../support/api_client.ts';
import { createImage, requestUpload, uploadPhoto } from '../support/media_factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

async function scanPhoto(pendingBytes) {
  const user = await createUser(server);
  const { id } = await getBody(requestUpload(user, await pendingBytes, { purpose: 'student_card' }));
  return getBody(user.post('/student-claims/scan', { mediaId: id }));
}

it.each([
  ['inlineLabels', 4],
  ['unlabelled', 90],
  ['surnameFirst', 176],
  ['stackedLabels', 270],
])('reads a card of layout %s rotated by %i degrees', async (layout, rotationDegrees) => {
  expect(await scanPhoto(generateCardPhoto({ layout, rotationDegrees }))).toEqual({
    name: 'Amara Diallo',
    school: 'Riverside University',
    expiry: '2028-06-30',
  });
});

it('answers each of more concurrent scans than there are workers', async () => {
  const scans = await Promise.all(
    ['Olivia', 'Mateo', 'Ravi'].map((givenName) => scanPhoto(generateCardPhoto({ givenName }))),
  );
  expect(scans.map(({ name }) => name)).toEqual(['Olivia Diallo', 'Mateo Diallo', 'Ravi Diallo']);
});

it.each([
  [600, 400],
  [1, 1],
  [2000, 2],
])('reads nothing from a blank %i×%i photo', async (width, height) => {
  expect(await scanPhoto(createImage(width, height).png().toBuffer())).toEqual({
    name: null,
    school: null,
    expiry: null,
  });
});

it("refuses to scan another user's photo", async () => {
  const { id } = await uploadPhoto(await createUser(server));
  expect((await (await createUser(server)).post('/student-claims/scan', { mediaId: id })).status).toBe(404);
});
