import type { MessageRelation } from '@treejobs/domain/messages/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { isOwnMedia } from '../media/attach';
import { isReadableBy, readableThreads } from './membership';

export function messageRelations({ db }: Services): Relations<MessageRelation> {
  return {
    async threadMember(caller, id) {
      const found = await readableThreads(db, caller).select('id').where('id', '=', id).executeTakeFirst();
      return found !== undefined;
    },

    // Once it is sent, a photo is the thread's and no longer its uploader's.
    async attachmentReader(caller, id) {
      const sent = db.selectFrom('messagePhotos').select('messageId').where('photoId', '=', id);
      const readable = await sent
        .innerJoin('messages', 'messages.id', 'messageId')
        .innerJoin('threads', 'threads.id', 'messages.threadId')
        .where(isReadableBy(caller))
        .where('messages.isTakenDown', '=', 0)
        .executeTakeFirst();
      if (readable) return true;
      return !(await sent.executeTakeFirst()) && isOwnMedia(db, caller.id, id, 'attachment');
    },
  };
}
