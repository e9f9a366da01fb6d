import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import * as Notifications from 'expo-notifications';
import { openApp, signInAs } from '@/testing/open-app';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExpoPushTokenAsync: jest.fn(async () => ({ data: 'ExponentPushToken[test]' })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addNotificationReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const tapOn = (href) => ({ notification: { request: { content: { data: { href } } } } });

beforeEach(() => {
  jest.spyOn(Constants, 'expoConfig', 'get').mockReturnValue({ extra: { eas: { projectId: 'test' } } });
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
});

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
