import { bookingsRunningOn } from '../audits/bookings';
import { improveTodaysRecords, takeFirstDayRecords } from '../audits/first-day';
import { credentialsHeldBy } from '../credentials/queries';
import type { NotifyNeeds } from '../notifications/notify';
import { alertOfChange } from './alerts';

/**
 * Runs a write to one of an owner's credentials, with what follows from it for hirers: audits keep what was
 * there, checks are cleared, and those who booked the owner are told. Call it holding the owner's lock.
 */
export async function withHirersInformed(
  services: NotifyNeeds,
  { id, ownerId }: { id: string; ownerId: string },
  write: () => Promise<unknown>,
): Promise<void> {
  const { db, clock } = services;
  const readHeld = () => credentialsHeldBy(db, ownerId, clock.today());
  await takeFirstDayRecords(services, { workerId: ownerId });
  const checks = await db
    .deleteFrom('credentialChecks')
    .where('credentialId', '=', id)
    .returning('businessId')
    .execute();
  const booked = await bookingsRunningOn(db, clock.today()).where('entry.workerId', '=', ownerId).execute();
  const before = booked.length > 0 ? await readHeld() : [];
  await write();
  if (booked.length === 0) return;

  await improveTodaysRecords(services, ownerId);
  const credential = before.find((held) => held.id === id);
  if (!credential) return;
  const change = { credential, before, after: await readHeld(), checks };
  for (const booking of booked) await alertOfChange(services, booking, change);
}
