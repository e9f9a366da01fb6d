import type { TopicChoice } from '@treejobs/domain/notifications/contract';
import {
  type Channels,
  canBeEmailed,
  defaultChannels,
  TOPICS,
  type Topic,
} from '@treejobs/domain/notifications/topics';
import { idsOf } from '@treejobs/domain/text/labels';
import { toFlag } from '../../platform/database/columns';
import type { Db } from '../../platform/database/database';
import { invalidInput } from '../../platform/http/refusal';

export async function readChoices(db: Db, userId: string): Promise<{ topics: TopicChoice[] }> {
  const rows = await db.selectFrom('notificationChoices').selectAll().where('userId', '=', userId).execute();
  const topics = idsOf(TOPICS).map((topic) => {
    const row = rows.find((chosen) => chosen.topic === topic);
    return { topic, ...(row ? { push: row.push === 1, email: row.email === 1 } : defaultChannels(topic)) };
  });
  return { topics };
}

export async function choose(
  db: Db,
  userId: string,
  { topic, push, email }: { topic: Topic } & Partial<Channels>,
) {
  if (email && !canBeEmailed(topic)) {
    throw invalidInput({ field: 'email', message: `${TOPICS[topic]} can be pushed, but not emailed.` });
  }
  const usual = defaultChannels(topic);
  const row = { userId, topic, push: toFlag(push ?? usual.push), email: toFlag(email ?? usual.email) };
  // Only what was sent changes, so two switches flipped together both hold.
  const changes = {
    topic,
    ...(push !== undefined && { push: row.push }),
    ...(email !== undefined && { email: row.email }),
  };
  await db
    .insertInto('notificationChoices')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'topic']).doUpdateSet(changes))
    .execute();
}
