import { createClient } from '@treejobs/domain/api/client';
import { connectPair } from '../../server/src/features/connections/contacts';
import { createClock } from '../../server/src/platform/clock';
import { readConfig } from '../../server/src/platform/config';
import { createLog } from '../../server/src/platform/log';
import { openServices } from '../../server/src/services';
import { addOwner, addSubscriber } from '../../server/src/testing/members';
import { openThread } from '../../server/src/testing/messages';
import { addPhone } from '../../server/src/testing/push';
import type { TestServer } from '../../server/src/testing/test-server';
import type { Site } from './site';

/**
 * Pairs of workers, each with a thread and two phones, and a hirer who has no phone and so gets email.
 * They are written straight to the database, and call the API at `origin`.
 */
export async function addCrews({ settings }: Site, origin: string, count: number) {
  const services = await openServices(readConfig(settings), createClock(), createLog(process.stderr));
  const server = { services, client: (token) => createClient({ origin, token }) } as TestServer;
  async function addWorker(name: string) {
    const worker = await addSubscriber(server, name);
    return { ...worker, phone: await addPhone(server, worker) };
  }

  const crews = [];
  while (crews.length < count) {
    const [ann, bob, hirer] = [await addWorker('Ann'), await addWorker('Bob'), await addOwner(server)];
    await connectPair(services, ann.id, bob.id);
    // Production ignores test purchases.
    await services.db.updateTable('entitlements').set({ source: 'grant' }).execute();
    crews.push({ ann, bob, hirer, thread: await openThread(ann, { userId: bob.id }) });
  }
  await services.db.destroy();
  return crews;
}
export type Crew = Awaited<ReturnType<typeof addCrews>>[number];
export type Worker = Crew['ann'];
