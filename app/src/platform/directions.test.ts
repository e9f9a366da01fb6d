import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';

const OWN_APP = {
  ios: 'https://maps.apple.com/?daddr=A%20%26%20B%20Yard%2C%20SY23%201AA&dirflg=d',
  android: 'geo:0,0?q=A%20%26%20B%20Yard%2C%20SY23%201AA',
};

test("directions go to the phone's own maps app, and to the web if it has none", async () => {
  const openURL = jest
    .spyOn(Linking, 'openURL')
    .mockRejectedValueOnce(new Error('No app'))
    .mockResolvedValueOnce(true);
  await openDirections('A & B Yard, SY23 1AA');
  expect(openURL.mock.calls.map(([url]) => url)).toEqual([
    OWN_APP[Platform.OS],
    'https://www.google.com/maps/dir/?api=1&destination=A%20%26%20B%20Yard%2C%20SY23%201AA',
  ]);
});
