import type { FieldProblem } from '../api/problem';
import type { CalendarDay } from '../dates/calendar-day';
import { credentialType, shortName } from './catalogue';
import type { CredentialCategory } from './kinds';

export const MAX_CREDENTIALS = 500;

interface Checked {
  /** A catalogue id, or `other`. */
  type: string;
  /** Read only for `other`, since a catalogue type has its own. */
  category?: CredentialCategory;
  issuedOn?: CalendarDay | null;
  expiresOn?: CalendarDay | null;
  lolerDueOn?: CalendarDay | null;
}

/** The rules that span fields, for the form and the server alike. */
export function credentialProblems(fields: Checked, today: CalendarDay): FieldProblem[] {
  const { issuedOn, expiresOn, lolerDueOn } = fields;
  const type = credentialType(fields.type);
  const category = type?.category ?? fields.category;
  const problems: FieldProblem[] = [];

  if (issuedOn && issuedOn > today) {
    problems.push({ field: 'issuedOn', message: "The issue date can't be in the future." });
  }
  if (!expiresOn && (type?.mustExpire || category === 'insurance')) {
    const name = type ? shortName(type) : 'Insurance';
    problems.push({ field: 'expiresOn', message: `${name} runs out, so enter its expiry date.` });
  }
  if (issuedOn && expiresOn && expiresOn < issuedOn) {
    problems.push({ field: 'expiresOn', message: "The expiry date can't be before the issue date." });
  }
  if (lolerDueOn && category !== 'equipment') {
    problems.push({ field: 'lolerDueOn', message: 'Only equipment has a LOLER inspection date.' });
  }
  return problems;
}
