import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { openApp, signInAs } from '@/testing/open-app';

test('a phone folds a post by the lines that it drew, and opens its link in the browser', async () => {
  const api = await signInAs('Free member');
  // Both presets may be posting to one server at once.
  const address = `https://example.org/oak-${Platform.OS}`;
  const text = `Worth a read (see ${address}).`;
  const { id } = await api('POST /posts', { body: { text } });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  openApp('/feed');

  fireEvent.press(await screen.findByRole('link', { name: address }));
  expect(openURL).toHaveBeenCalledWith(address);

  const drawIn = (count) =>
    fireEvent(screen.UNSAFE_getAllByProps({ children: text, numberOfLines: 6 })[0], 'textLayout', {
      nativeEvent: { lines: Array(count).fill({}) },
    });
  drawIn(6);
  expect(await screen.findByRole('button', { name: 'See more' })).toBeOnTheScreen();
  drawIn(5);
  expect(screen.queryByRole('button', { name: 'See more' })).toBeNull();
  await api('DELETE /posts/{id}', { params: { id } });
});

test("a phone offers the camera, and asks before the system's back discards a draft", async () => {
  await signInAs('Free member');
  openApp('/feed');
  fireEvent.press(await screen.findByRole('link', { name: 'New post' }));
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Your post'), 'Ash down');

  router.back();
  fireEvent.press(await screen.findByRole('button', { name: 'Keep writing' }));
  expect(screen.getByDisplayValue('Ash down')).toBeOnTheScreen();
});
