import { fireEvent, screen } from '@testing-library/react-native';
import { openApp } from '@/testing/open-app';

test('a refusal stays on Sign in, with its reason and what was typed', async () => {
  openApp('/sign-in');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'nobody@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'not the password');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText(/address or password/i)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('nobody@example.com');
});

test('one tap on a demo account leads to Jobs and the five tabs', async () => {
  openApp('/');
  fireEvent.press(await screen.findByRole('button', { name: /^Climber/ }));

  expect(await screen.findByLabelText('Search jobs')).toBeOnTheScreen();
  for (const name of ['Jobs', 'Feed', 'Messages', 'Market', 'Me']) {
    expect(screen.getByRole('link', { name: new RegExp(`^${name}\\b`) })).toBeOnTheScreen();
  }
});
