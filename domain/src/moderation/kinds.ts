/** What can be reported and taken down. Taking a person down is suspending them. */
export const TARGET_KINDS = {
  person: 'Person',
  business: 'Business',
  message: 'Message',
  job: 'Job',
  post: 'Post',
  listing: 'Listing',
  rating: 'Rating',
  tipSite: 'Tip site',
} as const;
export type TargetKind = keyof typeof TARGET_KINDS;

export interface Target {
  kind: TargetKind;
  targetId: string;
}

export const isAccount = (kind: TargetKind) => kind === 'person' || kind === 'business';

/** For the middle of a sentence. */
export const nounOf = (kind: TargetKind) => TARGET_KINDS[kind].toLowerCase();

export const REPORT_REASONS = {
  scam: 'Scam or spam',
  abuse: 'Abuse or harassment',
  offensive: 'Hateful, sexual or violent',
  unsafe: 'Unsafe or illegal work',
  stolen: 'Stolen kit',
  untrue: 'False or misleading',
  other: 'Something else',
} as const;
export type ReportReason = keyof typeof REPORT_REASONS;

export const REPORT_STATUSES = { open: 'Open', upheld: 'Upheld', dismissed: 'Dismissed' } as const;
export type ReportStatus = keyof typeof REPORT_STATUSES;

export const MODERATION_LIMITS = { noteLength: 1000, reportsADay: 30, blocksEach: 1000 } as const;
