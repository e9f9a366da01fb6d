import { type } from 'arktype';
import { text } from '../api/fields';
import type { Routes } from '../api/route';

export const BusinessName = type({ name: text({ max: 80, required: "Enter your business's name." }) });

export const Business = type({ id: 'string', name: 'string', ownerId: 'string' });
export type Business = typeof Business.infer;

/** How a business appears in lists. All of it is public. */
export const BusinessSummary = type({
  id: 'string',
  name: 'string',
  logoUrl: 'string | null',
  cardSlug: 'string',
  areaText: 'string',
  services: 'string[]',
  district: 'string | null',
});
export type BusinessSummary = typeof BusinessSummary.infer;

/** The business that someone works for, and what they may do there. */
export const Membership = Business.merge({
  permissions: {
    postJobs: 'boolean',
    manageApplicants: 'boolean',
    message: 'boolean',
    editCredentials: 'boolean',
  },
});
export type Membership = typeof Membership.infer;

export const businessContract = {
  'POST /businesses': {
    summary: 'Start a business, on any tier. A person belongs to one at most',
    access: 'signedIn',
    body: BusinessName,
    response: Business,
    status: 201,
  },
  'PATCH /businesses/{id}': {
    summary: 'Rename my business',
    access: [{ relation: 'businessOwner' }],
    body: BusinessName,
    response: Business,
  },
} as const satisfies Routes;
