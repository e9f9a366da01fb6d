import { nounOf, type Target } from '@treejobs/domain/moderation/kinds';
import { DAY_MS } from '../../platform/clock';
import { inTransaction } from '../../platform/database/transaction';
import { notFound, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { notify } from '../notifications/notify';
import { record } from './audit';

type Verdict = 'upheld' | 'dismissed';

/** Long enough to show a pattern, and to answer an appeal. */
export const CLOSED_REPORTS_KEPT_MS = 365 * DAY_MS;

const OUTCOMES: Record<Verdict, string> = {
  upheld: 'We agreed with you and have dealt with it. Thank you.',
  dismissed: "We didn't find that it breaks the terms. You can still block anyone who bothers you.",
};

/** Closes the open reports of one thing, or with an id just that one, and tells whoever made them. */
export async function closeReports(
  services: Services,
  { kind, targetId, id }: Target & { id?: string },
  status: Verdict,
): Promise<number> {
  const { db, clock } = services;
  const closed = await db
    .updateTable('reports')
    .set({ status, closedAt: clock.now() })
    .where((row) => row.and({ kind, targetId, id, status: 'open' }))
    .returning('reporterId')
    .execute();
  await notify(
    services,
    closed.map(({ reporterId }) => reporterId),
    {
      topic: 'account',
      title: `We looked at the ${nounOf(kind)} that you reported`,
      body: OUTCOMES[status],
      href: '/notifications',
    },
  );
  // The table grows only as fast as reports are closed, so this is also the time to prune it.
  await db
    .deleteFrom('reports')
    .where('status', 'in', ['upheld', 'dismissed'])
    .where('closedAt', '<', clock.now() - CLOSED_REPORTS_KEPT_MS)
    .execute();
  return closed.length;
}

export function decideReport(
  services: Services,
  adminId: string,
  id: string,
  status: Verdict,
): Promise<void> {
  return inTransaction(services, async (inside) => {
    const read = () =>
      inside.db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
    const report = await read();
    if ((await closeReports(inside, report, status)) > 0) {
      return record(inside, adminId, status === 'upheld' ? 'uphold' : 'dismiss', report);
    }
    const settled = (await read()).status;
    if (settled !== status) throw new Refusal('conflict', `This report has already been ${settled}.`);
  });
}
