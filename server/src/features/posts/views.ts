import type { Page, PageQuery } from '@treejobs/domain/api/paging';
import type { Post } from '@treejobs/domain/posts/contract';
import type { Db, Row } from '../../platform/database/database';
import { pagedByCreation } from '../../platform/database/keyset';
import { toPage } from '../../platform/http/cursor';
import { peopleById } from '../accounts/people';
import { urlOfMedia } from '../media/attach';
import { likesOf, NO_LIKES } from './likes';
import { isShownTo } from './shown';

/** Three queries, however many the posts. */
export async function toPosts(db: Db, readerId: string, rows: Row<'posts'>[]): Promise<Post[]> {
  if (rows.length === 0) return [];
  const ids = rows.map(({ id }) => id);
  const authors = await peopleById(
    db,
    rows.map(({ authorId }) => authorId),
  );
  const likes = await likesOf(db, readerId, ids);
  const photos = await db
    .selectFrom('postPhotos')
    .selectAll()
    .where('postId', 'in', ids)
    .orderBy('position')
    .execute();

  return rows.flatMap((row) => {
    const author = authors.get(row.authorId);
    if (!author) return [];
    return {
      ...row,
      ...(likes.get(row.id) ?? NO_LIKES),
      author,
      photoUrls: photos
        .filter(({ postId }) => postId === row.id)
        .map(({ photoId }) => urlOfMedia('photo', photoId)),
      createdAt: new Date(row.createdAt).toISOString(),
    };
  });
}

export async function listPosts(db: Db, readerId: string, paging: PageQuery): Promise<Page<Post>> {
  const rows = await db
    .selectFrom('posts')
    .selectAll()
    .where(isShownTo(readerId))
    .$call(pagedByCreation('posts', 'desc', paging))
    .execute();
  const { items, nextCursor } = toPage(rows, paging.limit, ({ createdAt }) => createdAt);
  return { items: await toPosts(db, readerId, items), nextCursor };
}
