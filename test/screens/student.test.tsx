import { screen } from '@testing-library/react-native';
import { createUser } from '../support/api_fixtures';
import { generateCardPhoto } from '../support/generated_files';
import { setPickedFile, writeCacheFile } from '../support/media_fakes';
import { createStudentClaim, decideStudentClaim } from '../support/post_fixtures';
import { openApp, pressControl, server } from '../support/app_harness';

jest.mock('expo-camera', () => {
  const { Component } = jest.requireActual('react');
  const takePicture = jest.fn();
  class CameraView extends Component {
    takePictureAsync() {
      return takePicture();
    }
    componentDidMount() {
      this.props.onCameraReady();
    }
    render() {
      return null;
    }
  }
  return {
    takePicture,
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
  };
});

const { takePicture, Camera } = jest.requireMock('expo-camera');

it('submits what was read from a photographed card', async () => {
  const student = await createUser(server.url);
  takePicture.mockResolvedValue({ uri: writeCacheFile(await generateCardPhoto()) });
  await openApp(student, '/student');
  await pressControl('Scan my card');
  await pressControl('Take photo');
  await pressControl('Send for review');
  await screen.findByText("We're checking your card");
  expect((await student.api.get('/me/student-verification')).latestClaim).toMatchObject({
    name: 'Amara Diallo',
    school: 'Riverside University',
    expiry: '2028-06-30',
  });
});

it('leaves a date that could be two days for the user', async () => {
  await setPickedFile({ bytes: await generateCardPhoto({ printedExpiry: '05/06/2028' }) });
  await openApp(await createUser(server.url), '/student');
  await pressControl('Choose a photo');
  expect(await screen.findByRole('button', { name: 'Add the expiry date to send' })).toBeDisabled();
});

it('offers the settings when the camera is denied', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await openApp(await createUser(server.url), '/student');
  await pressControl('Scan my card');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it.each([
  ['2099-06-30', { status: 'verified' }, 'Student offers are yours until June 30, 2099.'],
  ['2020-06-30', { status: 'verified' }, 'Your card has expired'],
  ['2099-06-30', { status: 'rejected', reason: 'Too blurry' }, 'Too blurry'],
])('for a card until %s with the decision %j says "%s"', async (expiry, decision, expectedText) => {
  const student = await createUser(server.url);
  await decideStudentClaim(server.url, await createStudentClaim(student, expiry), decision);
  await openApp(student, '/student');
  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
