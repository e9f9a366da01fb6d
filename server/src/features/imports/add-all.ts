import { randomUUID } from 'node:crypto';
import { resolveType } from '@treejobs/domain/credentials/resolve-type';
import { credentialProblems } from '@treejobs/domain/credentials/rules';
import type { CalendarDay } from '@treejobs/domain/dates/calendar-day';
import type { ImportItem } from '@treejobs/domain/imports/contract';
import { repeatFinder } from '@treejobs/domain/imports/repeats';
import { catchUp, type Update } from '@treejobs/domain/imports/updates';
import { inTransaction } from '../../platform/database/transaction';
import { invalidInput } from '../../platform/http/refusal';
import type { Services } from '../../services';
import { addCredentials, editCredential } from '../credentials/changes';
import { type Holder, lockHolder } from '../credentials/holder';
import { credentialRows } from '../credentials/queries';

type Identified = ImportItem & { id: string };

function checked(item: ImportItem, index: number, today: CalendarDay): ImportItem {
  const refused = ({ message }: { message: string }) =>
    invalidInput({ field: 'items', message: `Nothing was imported. Item ${index + 1}: ${message}` });
  const named = resolveType(item);
  if ('message' in named) throw refused(named);
  const [problem] = credentialProblems({ ...item, ...named }, today);
  if (problem) throw refused(problem);
  return { ...item, ...named };
}

/** Under the holder's lock, so that the same import sent twice at once adds nothing twice. */
export function addAll(
  services: Services,
  holder: Holder,
  { items, updateHeld }: { items: ImportItem[]; updateHeld?: boolean },
) {
  return inTransaction(services, async (inside) => {
    const today = inside.clock.today();
    await lockHolder(inside.db, holder);
    const findRepeated = repeatFinder<Identified>(await credentialRows(inside.db, [holder.ownerId]));
    const fresh: Identified[] = [];
    const updates: [id: string, Update][] = [];
    for (const [index, given] of items.entries()) {
      const item = { ...checked(given, index, today), id: randomUUID() };
      const record = findRepeated(item);
      const update = record && updateHeld && catchUp(record, item, today);
      if (!record) fresh.push({ ...given, id: item.id });
      else if (update) updates.push([record.id, update]);
    }
    await addCredentials(inside, holder, fresh);
    for (const [id, update] of updates) await editCredential(inside, holder, id, update);
    return {
      added: fresh.length,
      alreadyHeld: items.length - fresh.length,
      ...(updateHeld && { updated: updates.length }),
    };
  });
}
