import type { Services } from '../../services';
import type { Relations } from '../access/gate';
import { isOwnMedia } from './attach';

export function mediaRelations({ db }: Pick<Services, 'db'>): Relations<'scanOwner'> {
  return { scanOwner: (caller, id) => isOwnMedia(db, caller.id, id, 'scan') };
}
