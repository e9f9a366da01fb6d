import { type } from 'arktype';
import { choice, day, oneOf, orBlank, text } from '../api/fields';
import { PageQuery, pageOf } from '../api/paging';
import type { Routes } from '../api/route';
import { MediaKind, mediaUrl } from '../media/contract';
import { ASSESSMENT_ROUTES, CREDENTIAL_CATEGORIES, CREDENTIAL_STATUSES, REQUIREMENT_STATES } from './kinds';

export const CredentialFields = type({
  /** A catalogue id or any known name. */
  type: text({ max: 120, required: 'Choose what this is.' }),
  /** Follows from a catalogue type. Given with a name that the catalogue lacks, it keeps that name as written. */
  'category?': choice('a category', CREDENTIAL_CATEGORIES),
  /** The holder's own wording, where it differs from `type`. */
  'writtenAs?': orBlank(text({ max: 120 })),
  'reference?': text({ max: 80 }),
  'issuer?': orBlank(text({ max: 80 })),
  'route?': choice('how it was assessed', ASSESSMENT_ROUTES),
  'issuedOn?': orBlank(day),
  'expiresOn?': orBlank(day),
  'lolerDueOn?': orBlank(day),
  'fileUrl?': mediaUrl.or('null'),
});
export type CredentialFields = typeof CredentialFields.infer;

export const Credential = type({
  id: 'string',
  ownerId: 'string',
  ownerKind: "'user' | 'business'",
  category: oneOf(CREDENTIAL_CATEGORIES),
  /** A catalogue id, or `other`. */
  type: 'string',
  /** The catalogue's name for it, or the holder's wording for `other`. */
  label: 'string',
  writtenAs: 'string | null',
  issuer: 'string | null',
  route: oneOf(ASSESSMENT_ROUTES),
  issuedOn: 'string | null',
  expiresOn: 'string | null',
  lolerDueOn: 'string | null',
  status: oneOf(CREDENTIAL_STATUSES),
  /** A later record of the same thing has taken its place. */
  isReplaced: 'boolean',
  hasScan: 'boolean',
  /** These three are null for anyone but the owner and a hirer whose access has not ended. */
  reference: 'string | null',
  fileUrl: 'string | null',
  fileKind: MediaKind.or('null'),
});
export type Credential = typeof Credential.infer;

export const Requirement = type({
  type: 'string',
  label: 'string',
  state: oneOf(REQUIREMENT_STATES),
  /** The record that counts, if there is one. */
  credentialId: 'string | null',
  expiresOn: 'string | null',
  hasScan: 'boolean',
  /** Held today, but it runs out before the job ends. */
  lapsesBeforeJobEnds: 'boolean',
});
export type Requirement = typeof Requirement.infer;

export const Compliance = type({ ok: 'boolean', requirements: Requirement.array() });
export type Compliance = typeof Compliance.infer;

export const credentialContract = {
  'GET /credentials': {
    summary: 'My credentials, which stay readable after a plan lapses',
    access: 'signedIn',
    query: PageQuery,
    response: pageOf(Credential),
  },
  'POST /credentials': {
    summary: 'Add a credential. To renew one, add its replacement',
    access: [{ feature: 'trackCredentials' }],
    body: CredentialFields,
    response: Credential,
    status: 201,
  },
  'GET /credentials/{id}': {
    summary: 'One of my credentials',
    access: [{ relation: 'credentialOwner' }],
    response: Credential,
  },
  'PATCH /credentials/{id}': {
    summary: 'Edit a credential',
    access: [{ relation: 'credentialOwner', feature: 'trackCredentials' }],
    body: CredentialFields.partial(),
    response: Credential,
  },
  'DELETE /credentials/{id}': {
    summary: 'Delete a credential and its scan',
    access: [{ relation: 'credentialOwner' }],
  },
} as const satisfies Routes;
