/** What importing a table would do, given the answers so far. */
import type { FieldProblem } from '../api/problem';
import type { CredentialType } from '../credentials/catalogue';
import type { Credential } from '../credentials/contract';
import type { CredentialCategory, OwnerKind } from '../credentials/kinds';
import type { CalendarDay } from '../dates/calendar-day';
import { isNo, isOnlyMonthFirst } from './cells';
import type { ImportItem } from './contract';
import { type Entry, NO_NAME, type Values } from './entries';
import { DAY_FIELDS } from './headings';
import { toItem, valuesFor, withSumApart } from './items';
import { identify, kindAnswered } from './naming';
import { repeatFinder } from './repeats';
import { catchUp, type Update } from './updates';

export interface Answers {
  /** Which of the people in the sheet is the one importing it. */
  people: string[];
  /** For a doubtful name: a catalogue id, or `asWritten`. */
  names: Record<string, string>;
  /** These two go by an entry's key. */
  fixes: Record<string, Values>;
  isSkipped: Record<string, boolean>;
  dateOrder?: 'dayFirst' | 'monthFirst';
}

export const NO_ANSWERS: Answers = { people: [], names: {}, fixes: {}, isSkipped: {} };

export interface Context {
  ownerKind: OwnerKind;
  isKitTable: boolean;
  held: readonly Credential[];
  today: CalendarDay;
}

type Verdict =
  | { state: 'doubtful'; candidates: CredentialType[] }
  | { state: 'faulty'; problems: FieldProblem[] }
  | { state: 'skipped'; reason: string }
  /** `items` has all that the entry names, `fresh` those not yet held, and `updates` what is new in the rest. */
  | { state: 'ready' | 'newer' | 'held'; items: ImportItem[]; fresh: ImportItem[]; updates: Update[] };

export type Line = Pick<Entry, 'key' | 'row' | 'values'> & Verdict;

const NOT_HELD =
  /^(booked|planned|pending|awaiting|required|needed|to do|not |fail|retired|scrapped|lost|stolen|sold|quarantine|withdrawn|condemned)/i;
const PERSONAL: CredentialCategory[] = ['csCode', 'ticket', 'card'];
const OVERFLOW = 'This row has more cells than there are headings, so they may be out of place. Check each.';

/** Everyone that the sheet names. A firm's kit is the firm's, whoever it is issued to. */
export function peopleIn(entries: Entry[], { ownerKind, isKitTable }: Context): string[] {
  return ownerKind === 'business' && isKitTable
    ? []
    : [...new Set(entries.flatMap(({ person }) => person ?? []))];
}

/** One date that can only be American puts the rest in doubt. */
export const monthFirstExample = (entries: Entry[]) =>
  entries.flatMap(({ values }) => DAY_FIELDS.map((field) => values[field] ?? '')).find(isOnlyMonthFirst);

export function preview(entries: Entry[], answers: Answers, context: Context): Line[] {
  const { ownerKind, isKitTable, held, today } = context;
  const findRepeated = repeatFinder<ImportItem>(
    held.map((record) => ({ ...record, reference: record.reference ?? '' })),
  );
  const asksWho = peopleIn(entries, context).length > 0;

  function judge({ key, person, overflows }: Entry, given: Values): Verdict & { values?: Values } {
    const { name, status = '' } = given;
    if (answers.isSkipped[key]) return { state: 'skipped', reason: 'You skipped this.' };
    if (answers.isSkipped[key] === undefined && (isNo(status) || NOT_HELD.test(status))) {
      return { state: 'skipped', reason: `The sheet says "${status}".` };
    }
    if (!name) return { state: 'faulty', problems: [{ field: 'name', message: 'Say what this is.' }] };

    const answer = Object.hasOwn(answers.names, name) && answers.names[name];
    const found = answer ? { kinds: [kindAnswered(answer)] } : identify(given, isKitTable);
    if ('candidates' in found) return { state: 'doubtful', ...found };
    const isSomeonesOwn = ({ category }: { category: CredentialCategory }) =>
      asksWho ? PERSONAL.includes(category) : category !== 'equipment';
    if (ownerKind === 'business' && person && person !== NO_NAME && found.kinds.some(isSomeonesOwn)) {
      return {
        state: 'skipped',
        reason: `This belongs to ${person}, who can import it to their own account.`,
      };
    }

    const values = found.kinds[0] ? valuesFor(found.kinds[0], given) : given;
    const read = found.kinds.map((kind) => toItem(kind, values, today, answers.dateOrder === 'monthFirst'));
    const problems = read.find((one) => one.problems.length > 0)?.problems ?? [];
    if (overflows && !answers.fixes[key]) problems.unshift({ field: 'name', message: OVERFLOW });
    if (problems.length > 0) return { state: 'faulty', problems, values };
    const items = read.map(({ item }) => item);
    const repeated = items.map((item) => ({ item, record: findRepeated({ ...item }) }));
    const fresh = repeated.flatMap(({ item, record }) => (record ? [] : item));
    const updates = repeated.flatMap(({ item, record }) => (record && catchUp(record, item, today)) ?? []);
    const state = fresh.length > 0 ? 'ready' : updates.length > 0 ? 'newer' : 'held';
    return { state, items, fresh, updates, values };
  }

  return entries
    .filter(({ person = '' }) => !asksWho || answers.people.includes(person))
    .map((entry) => {
      const { key, row } = entry;
      const typed = answers.fixes[key] ?? entry.values;
      const values = withSumApart({ ...typed, name: typed.name?.trim() || typed.wording?.trim() });
      return { key, row, values, ...judge(entry, values) };
    });
}
