import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, signInAs } from '@/testing/open-app';

test('a reply is written and sent from a thread', async () => {
  const api = await signInAs('Climber');
  const { id } = (await api('GET /threads')).items.find(({ other }) => other.kind === 'business');
  openApp(`/messages/${id}`);
  fireEvent.press(await screen.findByRole('button', { name: /^Reply to: Thanks Cerys/ }));
  await screen.findByRole('button', { name: 'Cancel reply' });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Renewed last spring');
  fireEvent.press(await screen.findByRole('button', { name: 'Send', disabled: false }));

  await screen.findAllByRole('button', { name: 'Reply to: Renewed last spring' });
  const [latest] = (await api('GET /threads/{id}/messages', { params: { id } })).items;
  expect(latest).toMatchObject({ text: 'Renewed last spring', replyTo: { senderName: 'Priya Nair (demo)' } });
});
