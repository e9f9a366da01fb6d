import { type } from 'arktype';
import { oneOf } from '../api/fields';
import type { Routes } from '../api/route';
import { REQUIREMENT_STATES } from '../credentials/kinds';

export const AuditedRequirement = type({
  type: 'string',
  label: 'string',
  state: oneOf(REQUIREMENT_STATES),
  /** The credential's own name, where it covers the requirement without being it. */
  heldAs: 'string | null',
  reference: 'string | null',
  expiresOn: 'string | null',
  /** Held at that moment, but not through the job's last day. */
  lapsesBeforeJobEnds: 'boolean',
  minSumPence: 'number.integer | null',
  sumInsuredPence: 'number.integer | null',
  /** When it was made good, if that was in the course of the first day. */
  updatedAt: 'string | null',
  /** Of the very version that is recorded. `by` is null once that person has deleted their account. */
  check: type({ by: 'string | null', at: 'string', undoneAt: 'string | null' }).or('null'),
});
export type AuditedRequirement = typeof AuditedRequirement.infer;

export const AuditRecord = type({
  /** `earlierFirstDay` came before the job's start was moved. */
  moment: "'acceptance' | 'earlierFirstDay' | 'firstDay'",
  day: 'string | null',
  /** Why there is no record, or null if there is one. */
  gap: "'notYet' | 'notTaken' | 'cancelled' | 'accountDeleted' | null",
  requirements: AuditedRequirement.array(),
});
export type AuditRecord = typeof AuditRecord.infer;

export const AuditedWorker = type({
  id: 'string',
  /** Null once they have deleted their account. */
  name: 'string | null',
  acceptedAt: 'string | null',
  cancelledAt: 'string | null',
  /** From the acceptance to the first day. */
  records: AuditRecord.array(),
});
export type AuditedWorker = typeof AuditedWorker.infer;

export const Audit = type({
  jobId: 'string',
  businessName: 'string',
  title: 'string',
  postcode: 'string',
  startDate: 'string',
  endDate: 'string | null',
  workers: AuditedWorker.array(),
});
export type Audit = typeof Audit.infer;

/** No plan is needed: an auditor may call years later. */
const access = [{ relation: 'jobHirer', permission: 'manageApplicants' }] as const;

export const auditContract = {
  'GET /jobs/{id}/audit': {
    summary: 'Who was booked, their required credentials at acceptance and on the first day, and who checked',
    access,
    response: Audit,
  },
  'GET /jobs/{id}/audit.csv': { summary: "Download a job's audit as CSV", access, response: 'file' },
  'GET /jobs/{id}/audit.pdf': { summary: "Download a job's audit as PDF", access, response: 'file' },
} as const satisfies Routes;
