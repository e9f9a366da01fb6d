import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, signInAs } from '@/testing/open-app';

test('credentials are grouped, and flagged in words', async () => {
  await signInAs('Climber');
  openApp('/credentials');

  expect(await screen.findByText('Needs attention')).toBeOnTheScreen();
  expect(screen.getByText('Chainsaw and climbing')).toBeOnTheScreen();
  for (const status of ['Valid', 'Expiring', 'Expired'])
    expect(screen.getAllByText(status)[0]).toBeOnTheScreen();
});

test('insurance needs an expiry date, and a phone offers the camera for its scan', async () => {
  await signInAs('Climber');
  openApp('/credentials/new?type=public_liability');
  expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText(/runs out, so enter its expiry date/)).toBeOnTheScreen();
});
