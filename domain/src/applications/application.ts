import { type } from 'arktype';
import { oneOf } from '../api/fields';
import { APPLICATION_STATUSES } from './transitions';

export const Application = type({
  id: 'string',
  jobId: 'string',
  applicantId: 'string',
  message: 'string',
  status: oneOf(APPLICATION_STATUSES),
  /** Rejected because the job closed, not by the hirer's choice. */
  endedByClosure: 'boolean',
  cancelReason: 'string | null',
  /** The pay, place or dates changed after acceptance, and the worker has not yet agreed. */
  needsReconfirming: 'boolean',
  createdAt: 'string',
  updatedAt: 'string',
});
export type Application = typeof Application.infer;
