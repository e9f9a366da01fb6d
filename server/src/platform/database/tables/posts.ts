import type { Generated } from 'kysely';
import type { Flag, Instant } from '../columns';

export interface PostTables {
  posts: { id: string; authorId: string; text: string; isTakenDown: Generated<Flag>; createdAt: Instant };
  postPhotos: { postId: string; position: number; photoId: string };
  /** Counted on each read, so the figure can't drift from the rows. */
  likes: { postId: string; userId: string; createdAt: Instant };
}
