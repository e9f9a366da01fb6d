import { fireEvent, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { publicLink } from '@/platform/server-origin';
import { openApp, signInAs } from '@/testing/open-app';

jest.mock('expo-camera', () => {
  const { View } = require('react-native');
  return {
    Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
    CameraView: (props) => <View testID="camera" {...props} />,
  };
});

test('a code that the camera reports five times, and the next code after it, make one request', async () => {
  const inviter = await signInAs('Team member');
  const [first, next] = [await inviter('POST /invites'), await inviter('POST /invites')];
  await signInAs('Climber');
  openApp('/connections/scan');
  const camera = await screen.findByTestId('camera');

  const requests = jest.spyOn(globalThis, 'fetch');
  for (const { code } of [first, first, first, first, first, next]) {
    camera.props.onBarcodeScanned({ data: publicLink(`/connect/${code}`) });
  }
  expect(await screen.findByText("You're connected")).toBeOnTheScreen();
  expect(requests.mock.calls.filter(([url]) => url.endsWith('/accept'))).toHaveLength(1);
  requests.mockRestore();
});

test('a refused camera offers the settings, and can be tried again', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await signInAs('Climber');
  openApp('/connections/scan');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});
