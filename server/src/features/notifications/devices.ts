import { randomUUID } from 'node:crypto';
import type { PushDevice } from '@treejobs/domain/notifications/contract';
import type { Config } from '../../platform/config';
import { lockRow } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import { areUsableKeys, isPushService } from '../../platform/push/web';
import type { Services } from '../../services';

const EXPO_TOKEN = /^Expo(nent)?PushToken\[[\w-]{1,200}\]$/;
/** Well past any real endpoint, and within what PostgreSQL can index. */
const MAX_ADDRESS_BYTES = 2048;

function checkDevice(config: Config, { address, keys }: PushDevice): void {
  const refuse = (field: string, message: string) => invalidInput({ field, message });
  if (!keys) {
    if (!EXPO_TOKEN.test(address)) {
      throw refuse('address', "Give an Expo push token, or a browser's endpoint with its keys.");
    }
    if (!config.expoPushUrl) throw new Refusal('conflict', "This server isn't set up to push to phones.");
    return;
  }
  if (Buffer.byteLength(address) > MAX_ADDRESS_BYTES || !isPushService(config, address)) {
    throw refuse('address', "This browser's push service isn't one that we send to. Try another browser.");
  }
  if (!areUsableKeys(keys))
    throw refuse('keys', "Give the p256dh and auth keys of the browser's subscription.");
}

export function registerDevice(
  services: Pick<Services, 'db' | 'clock' | 'config'>,
  sessionId: string,
  device: PushDevice,
): Promise<void> {
  checkDevice(services.config, device);
  const { address, keys } = device;
  return inTransaction(services, async ({ db, clock }) => {
    await lockRow(db, 'sessions', sessionId);
    const known = await db
      .selectFrom('pushDevices')
      .selectAll()
      .where('sessionId', '=', sessionId)
      .executeTakeFirst();
    if (known?.address === address) return;

    await db.deleteFrom('pushDevices').where('sessionId', '=', sessionId).execute();
    // Taking a device over gives it a new id, so that pushes queued for its last user find nothing.
    const row = {
      id: randomUUID(),
      sessionId,
      address,
      p256dh: keys?.p256dh ?? null,
      auth: keys?.auth ?? null,
      createdAt: clock.now(),
    };
    await db
      .insertInto('pushDevices')
      .values(row)
      .onConflict((conflict) => conflict.column('address').doUpdateSet(row))
      .execute();
  });
}
