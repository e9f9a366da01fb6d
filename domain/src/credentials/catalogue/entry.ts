import type { CredentialCategory } from '../kinds';

export interface CredentialType {
  /** Stored in records and jobs, so it never changes. */
  id: string;
  category: CredentialCategory;
  label: string;
  /** The short form that the trade says. */
  code?: string;
  /** Other names that certainly mean this. */
  aliases: readonly string[];
  /** Names that may mean this, such as a bare unit number. They are offered and never matched. */
  hints?: readonly string[];
  /** Every other requirement that holding this meets. */
  covers?: readonly string[];
  /** Entry requirements. They are for prompting the holder, and never award a ticket. */
  needs?: readonly string[];
  /** One certificate for exactly the tickets that it covers. A job asks for those instead. */
  isCombined?: true;
  mustExpire?: true;
  /** It never lapses, but the trade expects refresher training. */
  isRefreshed?: true;
  /** Training on any one of these refreshes the others. */
  isGroundChainsaw?: true;
  /** Each issuer grants its own, so one does not renew another's. */
  isPerIssuer?: true;
  /** The least assessment that meets a job's requirement. Without one, any route does. */
  leastRoute?: 'independent' | 'integrated';
  /** The usual gap between thorough examinations, for kit that LOLER applies to. */
  lolerMonths?: 6 | 12;
}

type Details = Partial<Omit<CredentialType, 'id' | 'category' | 'label'>>;

/** A run of entries by id, with what they have in common said once. */
export function entries(
  category: CredentialCategory,
  shared: Details,
  byId: Record<string, Details & { label: string }>,
): CredentialType[] {
  return Object.entries(byId).map(([id, entry]) => ({ id, category, aliases: [], ...shared, ...entry }));
}
