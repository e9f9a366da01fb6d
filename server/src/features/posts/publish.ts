import { randomUUID } from 'node:crypto';
import type { NewPost, Post } from '@treejobs/domain/posts/contract';
import { checkPost, POSTS_PER_HOUR } from '@treejobs/domain/posts/rules';
import { HOUR_MS } from '../../platform/clock';
import { lockRow } from '../../platform/database/database';
import { inTransaction } from '../../platform/database/transaction';
import { countUse } from '../../platform/http/allowance';
import { Refusal, requireNoProblems } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { requireName } from '../accounts/people';
import { deletePhotos, ownPhotoIds } from '../media/photos';
import { refuseRepost } from '../moderation/reposts';
import { requireDecent } from '../moderation/wording';
import { toPosts } from './views';

export async function publishPost(
  services: Pick<Services, 'db' | 'clock'>,
  authorId: string,
  sent: NewPost,
): Promise<Post> {
  requireNoProblems(checkPost(sent));
  await requireDecent(sent, 'text');
  const { text, photoUrls } = sent;
  const id = sent.id?.toLowerCase() ?? randomUUID();

  return inTransaction(services, async (inside) => {
    const { db, clock } = inside;
    await lockRow(db, 'users', authorId);
    await requireName(db, authorId, 'post');
    await refuseRepost(db, 'post', authorId, { text });
    const photoIds = await ownPhotoIds(db, authorId, photoUrls, [], 'photoUrls');

    const isNew = await db
      .insertInto('posts')
      .values({ id, authorId, text, createdAt: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (isNew) await countUse(inside, `posts/${authorId}`, POSTS_PER_HOUR, HOUR_MS);
    if (isNew && photoIds.length > 0) {
      const photos = photoIds.map((photoId, position) => ({ postId: id, position, photoId }));
      await db.insertInto('postPhotos').values(photos).execute();
    }

    const [post] = await toPosts(
      db,
      authorId,
      await db.selectFrom('posts').selectAll().where('id', '=', id).execute(),
    );
    const isAsSent =
      post?.authorId === authorId &&
      post.text === text &&
      post.photoUrls.join() === [...new Set(photoUrls)].join();
    if (isAsSent) return post;
    throw new Refusal(
      'conflict',
      'An earlier version of this is already on the feed. Post again to add this one as well.',
    );
  });
}

export async function deletePost(
  services: Pick<Services, 'db' | 'config' | 'log'>,
  id: string,
): Promise<void> {
  const { db } = services;
  const photos = await db.selectFrom('postPhotos').select('photoId').where('postId', '=', id).execute();
  await db.deleteFrom('posts').where('id', '=', id).execute();
  await deletePhotos(
    services,
    photos.map(({ photoId }) => photoId),
  );
}
