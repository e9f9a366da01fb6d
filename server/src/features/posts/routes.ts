import type { postContract } from '@treejobs/domain/posts/contract';
import type { Handlers } from '../../platform/http/handlers';
import type { Services } from '../../services';
import { setLike } from './likes';
import { deletePost, publishPost } from './publish';
import { listPosts } from './views';

export function postHandlers(services: Services): Handlers<typeof postContract> {
  return {
    'GET /posts': ({ caller, query }) => listPosts(services.db, caller.id, query),
    'POST /posts': ({ caller, body }) => publishPost(services, caller.id, body),
    'DELETE /posts/{id}': ({ params }) => deletePost(services, params.id),
    'PUT /posts/{id}/like': ({ caller, params }) => setLike(services, caller.id, params.id, true),
    'DELETE /posts/{id}/like': ({ caller, params }) => setLike(services, caller.id, params.id, false),
  };
}
