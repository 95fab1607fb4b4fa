import { createUser, signIn } from '../../test/support/api_fixtures';
import { generateCardPhoto } from '../../test/support/generated_files';
import { createStudentClaim, decideStudentClaim } from '../../test/support/post_fixtures';
import { expect, seededTest as test } from '../support/fixtures';
import { chooseFile } from '../support/media_actions';
import { getButton } from '../support/page_actions';
import { captureScreen } from '../support/screen_capture';

test('student verification', async ({ serverUrl, openApp }) => {
  const student = await createUser(serverUrl, { name: 'Amara Diallo' });
  const page = await openApp(student, '/student', { permissions: ['camera'] });
  await captureScreen(page, 'student_start');
  await getButton(page, 'Scan my card').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await captureScreen(page, 'student_camera');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use another photo').click({ timeout: 60_000 });
  await chooseFile(page, 'Choose a photo', await generateCardPhoto());
  await expect(getButton(page, 'Send for review')).toBeVisible({ timeout: 60_000 });
  await captureScreen(page, 'student_form');
  await getButton(page, 'Send for review').click();
  await captureScreen(page, 'student_pending');
  await decideStudentClaim(serverUrl, await createStudentClaim(student), {
    status: 'rejected',
    reason: "The photo isn't readable",
  });
  await captureScreen(page, 'student_rejected');
  await decideStudentClaim(serverUrl, await createStudentClaim(student), { status: 'verified' });
  await captureScreen(page, 'student_verified');
});

test('student claim queue', async ({ serverUrl, openApp }) => {
  await captureScreen(await openApp(await signIn(serverUrl, 'agent'), '/agent/student-claims'), 'agent_student_claims');
});
