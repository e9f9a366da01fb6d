import type { PrivacyRelation } from '@treejobs/domain/privacy/contract';
import type { Services } from '../../services';
import type { Relations } from '../access/gate';

export function privacyRelations({ db }: Services): Relations<PrivacyRelation> {
  return {
    async sessionOwner(caller, id) {
      const session = await db
        .selectFrom('sessions')
        .select('userId')
        .where('id', '=', id)
        .executeTakeFirst();
      return session?.userId === caller.id;
    },
  };
}
