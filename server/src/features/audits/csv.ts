import type { Audit, AuditedRequirement } from '@treejobs/domain/audits/contract';
import { DELETED_ACCOUNT, formatInstant, GAPS, MOMENTS } from '@treejobs/domain/audits/wording';
import { REQUIREMENT_STATES } from '@treejobs/domain/credentials/kinds';
import { csvDownload } from '../../platform/http/csv';
import type { Download } from '../../platform/http/handlers';

type Cell = string | number | null;

const when = (iso?: string | null) => (iso ? formatInstant(iso) : null);
const pounds = (pence: number | null) => (pence === null ? null : pence / 100);

const REQUIREMENT_COLUMNS: Record<string, (requirement: AuditedRequirement) => Cell> = {
  Requirement: ({ label }) => label,
  'State (self-declared)': ({ state }) => REQUIREMENT_STATES[state],
  'Met by': ({ heldAs }) => heldAs,
  Reference: ({ reference }) => reference,
  Expires: ({ expiresOn }) => expiresOn,
  'Cover (£)': ({ sumInsuredPence }) => pounds(sumInsuredPence),
  'Cover required (£)': ({ minSumPence }) => pounds(minSumPence),
  'Updated that day': ({ updatedAt }) => when(updatedAt),
  'Checked by': ({ check }) => check && (check.by ?? DELETED_ACCOUNT),
  Checked: ({ check }) => when(check?.at),
  'Check undone': ({ check }) => when(check?.undoneAt),
};

/** A row for each requirement at each moment, which a spreadsheet can filter. A missing record has one row. */
export function auditCsv({ businessName, title, postcode, workers }: Audit): Download {
  const columns = Object.values(REQUIREMENT_COLUMNS);
  const rows = workers.flatMap(({ name, acceptedAt, cancelledAt, records }) =>
    records.flatMap(({ moment, day, gap, requirements }) => {
      const booking = [name ?? DELETED_ACCOUNT, when(acceptedAt), when(cancelledAt), MOMENTS[moment], day];
      const lead = [businessName, title, postcode, ...booking];
      return requirements.length > 0
        ? requirements.map((requirement) => [...lead, ...columns.map((read) => read(requirement)), null])
        : [[...lead, ...columns.map(() => null), gap ? GAPS[gap] : 'No tickets required.']];
    }),
  );
  const lead = ['Business', 'Job', 'Postcode', 'Worker', 'Accepted', 'Cancelled', 'Record', 'Date'];
  return csvDownload('job-audit.csv', [[...lead, ...Object.keys(REQUIREMENT_COLUMNS), 'Note'], ...rows]);
}
