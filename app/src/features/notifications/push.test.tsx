import { fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { openApp, signInAs } from '@/testing/open-app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { scheme: 'treejobs', extra: { eas: { projectId: 'test' } } };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const tapOn = (href) => ({ notification: { request: { content: { data: { href } } } } });

test('a tap that starts the app opens its screen, and so does a later one', async () => {
  await signInAs('Climber');
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn('/notifications/settings'));
  openApp('/');
  expect(await screen.findByText('What you get')).toBeOnTheScreen();

  const [onTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  onTap(tapOn('/applications'));
  expect(await screen.findByText('My applications')).toBeOnTheScreen();
});

test("permission is asked for only on a tap, and then the phone's token goes to the server", async () => {
  await signInAs('Climber');
  openApp('/notifications/settings');
  const turnOn = await screen.findByRole('button', { name: 'Turn on' });
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
  });
  fireEvent.press(turnOn);
  // A demo has no Expo address, and says so only of a well-formed token.
  expect(await screen.findByText("This server isn't set up to push to phones.")).toBeOnTheScreen();
  expect(Notifications.getExpoPushTokenAsync).toHaveBeenCalledWith({ projectId: 'test' });
});
