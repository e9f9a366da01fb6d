import { credentialType, fullName, OTHER_TYPE, shortName } from '@treejobs/domain/credentials/catalogue';
import { meets } from '@treejobs/domain/credentials/compliance';
import type { Credential } from '@treejobs/domain/credentials/contract';
import { keyOf } from '@treejobs/domain/credentials/name-index';
import { byExpiry } from '@treejobs/domain/credentials/status';
import type { CrewMatrix, MatrixCell } from '@treejobs/domain/crew/contract';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/database';
import type { Services } from '../../services';
import { credentialsOf } from '../credentials/queries';
import { isNotBlockedWithBusiness } from '../moderation/blocks';

type Ticket = CrewMatrix['tickets'][number];

const byName = new Intl.Collator('en-GB', { numeric: true }).compare;

/** The columns that a credential calls for. One certificate for two tickets has both of theirs. */
function ticketsOf({ type, label }: Credential): Ticket[] {
  const entry = credentialType(type);
  if (!entry) return [{ id: `${OTHER_TYPE} ${keyOf(label)}`, name: label, label }];
  const entries = entry.isCombined ? (entry.covers ?? []).flatMap((id) => credentialType(id) ?? []) : [entry];
  return entries.map((one) => ({ id: one.id, name: shortName(one), label: fullName(one) }));
}

/** The columns that it counts in, by the same rules as for a job. */
function countsIn(credential: Credential): string[] {
  const entry = credentialType(credential.type);
  if (!entry) return ticketsOf(credential).map(({ id }) => id);
  return [entry.id, ...(entry.covers ?? [])].filter((id) => meets(credential, id));
}

function cellsOf(held: Credential[], tickets: Map<string, Ticket>, checkedIds: Set<string>): MatrixCell[] {
  const cells = new Map<string, MatrixCell>();
  const bestLast = [...held].sort(
    (a, b) => byExpiry(a.expiresOn, b.expiresOn) || Number(b.isReplaced) - Number(a.isReplaced),
  );
  for (const credential of bestLast) {
    const { id, status, expiresOn, refresherDueOn } = credential;
    for (const ticket of countsIn(credential).filter((one) => tickets.has(one))) {
      cells.set(ticket, { ticket, status, expiresOn, refresherDueOn, isChecked: checkedIds.has(id) });
    }
  }
  return [...cells.values()].sort((a, b) => byExpiry(a.expiresOn, b.expiresOn) || byName(a.ticket, b.ticket));
}

async function crewOf(db: Db, businessId: string) {
  const [team, regulars] = await Promise.all([
    db
      .selectFrom('teamMembers')
      .innerJoin('users', 'users.id', 'teamMembers.userId')
      .select(['users.id', 'users.displayName'])
      .where('businessId', '=', businessId)
      .execute(),
    db
      .selectFrom('regulars')
      .innerJoin('users', 'users.id', 'regulars.userId')
      .select(['users.id', 'users.displayName', 'regulars.sharing'])
      .select(isNotBlockedWithBusiness(businessId, sql.ref('users.id')).as('isUnblocked'))
      .where('businessId', '=', businessId)
      .execute(),
  ]);
  const teamIds = new Set(team.map(({ id }) => id));
  const outsiders = regulars.filter(({ id }) => !teamIds.has(id));
  const sharing = outsiders.filter((regular) => regular.sharing === 'sharing' && regular.isUnblocked);
  return {
    crew: [...team, ...sharing].map(({ id, displayName }) => ({
      id,
      displayName: displayName ?? 'New member',
      isTeamMember: teamIds.has(id),
    })),
    notSharingCount: outsiders.length - sharing.length,
  };
}

/** Four queries for any size of crew. */
export async function readMatrix(
  { db, clock }: Pick<Services, 'db' | 'clock'>,
  businessId: string,
): Promise<CrewMatrix> {
  const today = clock.today();
  const { crew, notSharingCount } = await crewOf(db, businessId);
  const crewIds = crew.map(({ id }) => id);
  const [credentials, checks] = await Promise.all([
    credentialsOf(db, crewIds, today),
    db.selectFrom('credentialChecks').select('credentialId').where('businessId', '=', businessId).execute(),
  ]);
  const checkedIds = new Set(checks.map(({ credentialId }) => credentialId));
  const heldBy = (id: string) =>
    (credentials.get(id) ?? []).filter(({ category }) => category !== 'equipment');
  const current = crewIds.flatMap(heldBy).filter(({ isReplaced }) => !isReplaced);
  const tickets = new Map(current.flatMap(ticketsOf).map((ticket) => [ticket.id, ticket]));

  const people = crew.map((person) => ({
    ...person,
    cells: cellsOf(heldBy(person.id), tickets, checkedIds),
  }));
  const soonest = new Map<string, string | null>();
  for (const { ticket, expiresOn } of people.flatMap(({ cells }) => cells)) {
    const known = soonest.get(ticket);
    if (known === undefined || byExpiry(expiresOn, known) < 0) soonest.set(ticket, expiresOn);
  }
  return {
    today,
    notSharingCount,
    tickets: [...tickets.values()]
      .filter(({ id }) => soonest.has(id))
      .sort(
        (a, b) => byExpiry(soonest.get(a.id) ?? null, soonest.get(b.id) ?? null) || byName(a.name, b.name),
      ),
    people: people.sort(
      (a, b) =>
        byExpiry(a.cells[0]?.expiresOn ?? null, b.cells[0]?.expiresOn ?? null) ||
        byName(a.displayName, b.displayName),
    ),
  };
}
