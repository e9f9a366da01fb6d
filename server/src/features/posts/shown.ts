import { type SqlBool, sql } from 'kysely';
import { isReachableBy } from '../moderation/blocks';

/** A condition on `posts`: the ones that this person may see. */
export function isShownTo(readerId: string) {
  const authorId = sql.ref<string>('posts.authorId');
  return sql<SqlBool>`posts."isTakenDown" = 0 and ${isReachableBy({ userId: readerId }, authorId)}`;
}
