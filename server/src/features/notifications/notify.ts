import { randomUUID } from 'node:crypto';
import { isEmailedBesidePush } from '@treejobs/domain/notifications/topics';
import { toFlag } from '../../platform/database/columns';
import { inTransaction } from '../../platform/database/transaction';
import type { Push } from '../../platform/push/push';
import { enqueue } from '../../platform/tasks/queue';
import type { Services } from '../../services';
import { reachOf } from './reach';

export type NotifyNeeds = Pick<Services, 'db' | 'clock' | 'live'>;

export interface Notice extends Omit<Push, 'id'> {
  /** Nobody is told twice under one key, for as long as the inbox keeps the first. */
  key?: string;
  /** The person or business that it names. It leaves the inbox when they do. */
  aboutId?: string;
}

/** Keeps each statement well under either database's limit on parameters. */
const PEOPLE_AT_ONCE = 500;

/** At four bytes each, these leave a payload under the 3 KB that every push service takes. */
const MAX_TITLE_CODE_POINTS = 120;
const MAX_BODY_CODE_POINTS = 300;

function clip(text: string, max: number): string {
  const codePoints = [...text];
  return codePoints.length > max ? `${codePoints.slice(0, max - 1).join('')}…` : text;
}

function pushesTo(deviceIds: string[], { id, topic, title, body, href }: Push) {
  const push = {
    id,
    topic,
    title: clip(title, MAX_TITLE_CODE_POINTS),
    body: clip(body, MAX_BODY_CODE_POINTS),
    href,
  };
  return deviceIds.map((deviceId) => ({ deviceId, push }));
}

async function notifySome({ db, clock, live }: NotifyNeeds, userIds: string[], { key, ...notice }: Notice) {
  const now = clock.now();
  const deliveries = [...(await reachOf({ db, clock }, userIds, notice.topic))].map(
    ([userId, { deviceIds, wantsEmail }]) => {
      const isEmailHeld = wantsEmail && deviceIds.length > 0 && !isEmailedBesidePush(notice.topic);
      const row = {
        ...notice,
        id: randomUUID(),
        userId,
        key,
        isEmailHeld: toFlag(isEmailHeld),
        createdAt: now,
      };
      return { row, deviceIds, isEmailed: wantsEmail && !isEmailHeld };
    },
  );
  if (deliveries.length === 0) return;

  const added = await db
    .insertInto('notifications')
    .values(deliveries.map(({ row }) => row))
    .onConflict((conflict) => conflict.columns(['userId', 'key']).doNothing())
    .returning('id')
    .execute();
  const addedIds = new Set(added.map(({ id }) => id));
  const fresh = deliveries.filter(({ row }) => addedIds.has(row.id));

  await enqueue(db, now, 'push', ...fresh.flatMap(({ deviceIds, row }) => pushesTo(deviceIds, row)));
  const emails = fresh.flatMap(({ isEmailed, row }) => (isEmailed ? [{ notificationId: row.id }] : []));
  await enqueue(db, now, 'notificationMail', ...emails);
  live.publish(
    db,
    fresh.map(({ row }) => row.userId),
    { type: 'refresh' },
  );
}

/**
 * Puts a notice in each person's inbox, and queues its pushes and email. Call it inside the transaction
 * that makes the change, so that nobody hears of something that did not happen.
 */
export function notify(services: NotifyNeeds, userIds: string[], notice: Notice): Promise<void> {
  return inTransaction(services, async (inside) => {
    for (let start = 0; start < userIds.length; start += PEOPLE_AT_ONCE) {
      await notifySome(inside, userIds.slice(start, start + PEOPLE_AT_ONCE), notice);
    }
  });
}

/** For chat, which keeps its own unread count: no inbox row and no email. */
export async function pushOnly(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  topic: Push['topic'],
  pushes: (Omit<Push, 'topic'> & { userIds: string[] })[],
): Promise<void> {
  const everyone = [...new Set(pushes.flatMap(({ userIds }) => userIds))];
  if (everyone.length === 0) return;
  const reach = await reachOf({ db, clock }, everyone, topic);
  const tasks = pushes.flatMap(({ userIds, ...push }) =>
    pushesTo(
      userIds.flatMap((userId) => reach.get(userId)?.deviceIds ?? []),
      { ...push, topic },
    ),
  );
  for (let start = 0; start < tasks.length; start += PEOPLE_AT_ONCE) {
    await enqueue(db, clock.now(), 'push', ...tasks.slice(start, start + PEOPLE_AT_ONCE));
  }
}
