import type { Instant } from '../columns';

export interface PostTables {
  posts: { id: string; authorId: string; text: string; createdAt: Instant };
  postPhotos: { postId: string; position: number; photoId: string };
  /** Counted on each read, so the figure can't drift from the rows. */
  likes: { postId: string; userId: string; createdAt: Instant };
}
