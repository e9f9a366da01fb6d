import { resolveType } from '@treejobs/domain/credentials/resolve-type';
import type { ImportItem } from '@treejobs/domain/imports/contract';
import { newcomerTest } from '@treejobs/domain/imports/repeats';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput, Refusal } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { addCredential } from '../credentials/changes';
import { type Holder, lockHolder } from '../credentials/holder';
import { credentialRows } from '../credentials/queries';

/** Under the holder's lock, so that the same import sent twice at once adds nothing twice. */
export function addAll(services: Services, holder: Holder, items: ImportItem[]) {
  return inTransaction(services, async (inside) => {
    await lockHolder(inside.db, holder);
    const isNew = newcomerTest(await credentialRows(inside.db, [holder.ownerId]));
    let added = 0;
    for (const [index, item] of items.entries()) {
      const refused = ({ message }: { message: string }) =>
        invalidInput({ field: 'items', message: `Nothing was imported. Item ${index + 1}: ${message}` });
      const named = resolveType(item);
      if ('message' in named) throw refused(named);
      if (!isNew({ ...item, ...named })) continue;
      await addCredential(inside, holder, item).catch((error: unknown) => {
        throw error instanceof Refusal ? refused(error) : error;
      });
      added++;
    }
    return { added, alreadyHeld: items.length - added };
  });
}
