import { resolveType } from '@treejobs/domain/credentials/resolve-type';
import { credentialProblems } from '@treejobs/domain/credentials/rules';
import type { ImportItem } from '@treejobs/domain/imports/contract';
import { newcomerTest } from '@treejobs/domain/imports/repeats';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { addCredentials } from '../credentials/changes';
import { type Holder, lockHolder } from '../credentials/holder';
import { credentialRows } from '../credentials/queries';

/** Under the holder's lock, so that the same import sent twice at once adds nothing twice. */
export function addAll(services: Services, holder: Holder, items: ImportItem[]) {
  return inTransaction(services, async (inside) => {
    await lockHolder(inside.db, holder);
    const isNew = newcomerTest(await credentialRows(inside.db, [holder.ownerId]));
    const fresh = items.filter((item, index) => {
      const refused = ({ message }: { message: string }) =>
        invalidInput({ field: 'items', message: `Nothing was imported. Item ${index + 1}: ${message}` });
      const named = resolveType(item);
      if ('message' in named) throw refused(named);
      const [problem] = credentialProblems({ ...item, ...named }, inside.clock.today());
      if (problem) throw refused(problem);
      return isNew({ ...item, ...named });
    });
    await addCredentials(inside, holder, fresh);
    return { added: fresh.length, alreadyHeld: items.length - fresh.length };
  });
}
