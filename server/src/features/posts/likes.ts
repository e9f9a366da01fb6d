import type { Likes } from '@treejobs/domain/posts/contract';
import { LIKES_PER_HOUR } from '@treejobs/domain/posts/rules';
import { HOUR_MS } from '../../platform/clock';
import { type Db, lockRow } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { countUse } from '../../platform/http/allowance';
import { notFound } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { isShownTo } from './shown';

export const NO_LIKES: Likes = { likeCount: 0, isLiked: false };

/** A post that nobody likes has no entry. */
export async function likesOf(db: Db, readerId: string, postIds: string[]): Promise<Map<string, Likes>> {
  const rows = await db
    .selectFrom('likes')
    .select(({ fn }) => [
      'postId',
      fn.countAll().as('all'),
      fn.countAll().filterWhere('userId', '=', readerId).as('own'),
    ])
    .where('postId', 'in', postIds)
    .groupBy('postId')
    .execute();
  return new Map(
    rows.map(({ postId, all, own }) => [postId, { likeCount: Number(all), isLiked: Number(own) > 0 }]),
  );
}

export function setLike(
  services: Pick<Services, 'db' | 'clock'>,
  userId: string,
  postId: string,
  isLiked: boolean,
): Promise<Likes> {
  return inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    // Held so that the post can't be deleted under the new like.
    await lockRow(db, 'posts', postId);
    await db
      .selectFrom('posts')
      .select('id')
      .where('id', '=', postId)
      .where(isShownTo(userId))
      .executeTakeFirstOrThrow(notFound);

    if (isLiked) {
      await countUse(inside, `likes/${userId}`, LIKES_PER_HOUR, HOUR_MS);
      await db
        .insertInto('likes')
        .values({ postId, userId, createdAt: clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    } else {
      await db
        .deleteFrom('likes')
        .where((like) => like.and({ postId, userId }))
        .execute();
    }
    return (await likesOf(db, userId, [postId])).get(postId) ?? NO_LIKES;
  });
}
