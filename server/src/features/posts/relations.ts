import type { PostRelation } from '@treejobs/domain/posts/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function postRelations({ db }: Pick<Services, 'db'>): Relations<PostRelation> {
  return {
    async postAuthor(caller, id) {
      const post = await db
        .selectFrom('posts')
        .select('authorId')
        .where((row) => row.and({ id, isTakenDown: 0 }))
        .executeTakeFirst();
      return post?.authorId === caller.id;
    },
  };
}
