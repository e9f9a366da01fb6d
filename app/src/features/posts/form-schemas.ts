import { NewPost } from '@treejobs/domain/posts/contract';

export const formSchemas = { NewPost };
