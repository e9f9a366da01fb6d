import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { requirePerson } from './views';

const WORDING = {
  asked: (name: string) => ({ title: `${name} wants to connect`, body: 'Accept to message each other.' }),
  accepted: (name: string) => ({
    title: `${name} accepted your request`,
    body: 'You can now message each other.',
  }),
  invited: (name: string) => ({
    title: `${name} connected with you`,
    body: 'They used your QR code or link.',
  }),
};

/** Tells one person what the other did. */
export async function announce(
  services: Services,
  event: keyof typeof WORDING,
  actorId: string,
  recipientId: string,
): Promise<void> {
  const { displayName } = await requirePerson(services.db, actorId);
  await notify(services, [recipientId], {
    topic: 'connections',
    ...WORDING[event](displayName),
    href: '/connections',
    aboutId: actorId,
  });
}
