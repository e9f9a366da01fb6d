import { siteUrl } from '../../platform/config';
import { inTransaction } from '../../platform/database/transaction';
import type { SendMail } from '../../platform/mail/mail';
import { enqueue } from '../../platform/tasks/queue';
import type { TaskHandlers } from '../../platform/tasks/runner';
import type { Services } from '../../services';
import { isStanding } from '../moderation/standing';
import { reachOf } from './reach';

export function notificationMailTask(
  { db, config }: Pick<Services, 'db' | 'config'>,
  send: SendMail,
): TaskHandlers<'notificationMail'> {
  return {
    async notificationMail({ notificationId }) {
      const notice = await db
        .selectFrom('notifications')
        .innerJoin('users', 'users.id', 'notifications.userId')
        .select(['users.email', 'notifications.title', 'notifications.body', 'notifications.href'])
        .where('notifications.id', '=', notificationId)
        // They could neither open it nor turn it off.
        .where(({ ref }) => isStanding('person', ref('users.id')))
        .executeTakeFirst();
      if (!notice) return;
      const text = [
        notice.body,
        `Open it in Tree Jobs:\n${siteUrl(config, notice.href)}`,
        `Choose which emails you get:\n${siteUrl(config, '/notifications/settings')}`,
      ].join('\n\n');
      await send({ to: notice.email, subject: notice.title, text }, notificationId);
    },
  };
}

/** Sends the email that a push stood in for, if the person has no device left and hasn't seen the notice. */
export function releaseHeldEmail(services: Pick<Services, 'db' | 'clock'>, notificationId: string) {
  return inTransaction(services, async ({ db, clock }) => {
    // This write changes nothing. It makes two dead devices take turns, so that one email goes.
    const held = await db
      .updateTable('notifications')
      .set({ isEmailHeld: 1 })
      .where('id', '=', notificationId)
      .where('isEmailHeld', '=', 1)
      .where('readAt', 'is', null)
      .returning(['userId', 'topic'])
      .executeTakeFirst();
    if (!held) return;
    const reach = (await reachOf({ db, clock }, [held.userId], held.topic)).get(held.userId);
    if (!reach?.wantsEmail || reach.deviceIds.length > 0) return;
    await db.updateTable('notifications').set({ isEmailHeld: 0 }).where('id', '=', notificationId).execute();
    await enqueue(db, clock.now(), 'notificationMail', { notificationId });
  });
}
