import type { Instant } from '../columns';

export interface PrivacyTables {
  /** When the daily sweep first found each upload unused. The row goes if it is used again. */
  unusedUploads: { mediaId: string; since: Instant };
}
