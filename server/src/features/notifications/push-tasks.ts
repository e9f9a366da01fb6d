import { MINUTE_MS } from '../../platform/clock';
import { expoPusher } from '../../platform/push/expo';
import { DeviceGone } from '../../platform/push/push';
import { sendWebPush } from '../../platform/push/web';
import { enqueue, type TaskPayloads } from '../../platform/tasks/queue';
import { PermanentFailure, type TaskHandlers } from '../../platform/tasks/runner';
import type { Services } from '../../services';
import { releaseHeldEmail } from './email';

/** How long Expo asks senders to wait before they look for a receipt. */
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;

/** How many times a push is sent again after its receipt reports a failure that may pass. */
const MAX_RESENDS = 3;

export function pushTasks(
  services: Pick<Services, 'db' | 'clock' | 'config' | 'keys' | 'log'>,
): TaskHandlers<'push' | 'pushReceipt'> {
  const { db, clock, log } = services;
  const expo = expoPusher(services.config);

  async function dropDevice({ deviceId, push }: TaskPayloads['push'], reason: DeviceGone) {
    log.warn({ err: reason, deviceId }, 'Push failed, and its device has been dropped');
    await db.deleteFrom('pushDevices').where('id', '=', deviceId).execute();
    await releaseHeldEmail(services, push.id);
  }

  return {
    async push(delivery) {
      const { deviceId, push } = delivery;
      const device = await db
        .selectFrom('pushDevices')
        .selectAll()
        .where('id', '=', deviceId)
        .executeTakeFirst();
      // Its session has ended since the push was queued, or someone else has signed in on it.
      if (!device) return releaseHeldEmail(services, push.id);

      const { address, p256dh, auth } = device;
      try {
        if (p256dh && auth)
          return await sendWebPush(services, { endpoint: address, keys: { p256dh, auth } }, push);
        const ticketId = await expo.send(address, push);
        await enqueue(db, clock.now() + RECEIPT_DELAY_MS, 'pushReceipt', { ...delivery, ticketId });
      } catch (error) {
        if (!(error instanceof DeviceGone)) throw error;
        await dropDevice(delivery, error);
      }
    },

    async pushReceipt({ ticketId, resends = 0, ...delivery }) {
      const failure = await expo.receiptFor(ticketId);
      if (!failure) return;
      if (failure instanceof DeviceGone) return dropDevice(delivery, failure);
      if (failure instanceof PermanentFailure || resends >= MAX_RESENDS)
        throw new PermanentFailure(failure.message);
      log.warn({ err: failure, deviceId: delivery.deviceId }, 'Push failed and will be sent again');
      await enqueue(db, clock.now(), 'push', { ...delivery, resends: resends + 1 });
    },
  };
}
