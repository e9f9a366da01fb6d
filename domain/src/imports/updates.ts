/** What a sheet knows that a record doesn't. It never replaces anything with something older. */
import { credentialProblems } from '../credentials/rules';
import type { CalendarDay } from '../dates/calendar-day';
import type { ImportItem } from './contract';

const FILLED_IF_BLANK = ['reference', 'issuer', 'issuedOn', 'sumInsuredPence'] as const;
const INSPECTION = ['examiner', 'examinedOn', 'lolerDueOn'] as const;

export type Update = Pick<ImportItem, (typeof FILLED_IF_BLANK | typeof INSPECTION)[number] | 'refreshedOn'>;

const isLater = (day?: string | null, than?: string | null) => (day ?? '') > (than ?? '');

/** An examiner may bring the next inspection forward, so the examination's own date decides where both have one. */
function hasLaterInspection(record: Update, item: Update): boolean {
  return record.examinedOn && item.examinedOn
    ? isLater(item.examinedOn, record.examinedOn)
    : isLater(item.lolerDueOn, record.lolerDueOn);
}

/** Changes the record in place, so that a later row is held against the result, and gives what changed. */
export function catchUp(record: ImportItem, item: ImportItem, today: CalendarDay): Update | undefined {
  // One row speaks for only part of a combined certificate.
  if (record.type !== item.type) return undefined;
  const fields = [
    ...FILLED_IF_BLANK.filter((field) => !record[field]),
    ...(hasLaterInspection(record, item) ? INSPECTION : []),
    ...(isLater(item.refreshedOn, record.refreshedOn) ? (['refreshedOn'] as const) : []),
  ].filter((field) => item[field] && item[field] !== record[field]);
  const update: Update = Object.fromEntries(fields.map((field) => [field, item[field]]));
  // The last examiner did not sign for this inspection.
  if (update.examinedOn && record.examiner && !item.examiner) update.examiner = null;
  if (fields.length === 0 || credentialProblems({ ...record, ...update }, today).length > 0) return undefined;
  Object.assign(record, update);
  return update;
}
