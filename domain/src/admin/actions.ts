/** Everything that goes on the audit trail. */
export const ADMIN_ACTIONS = {
  dismiss: 'Dismissed a report',
  uphold: 'Upheld a report',
  takeDown: 'Took down',
  putBack: 'Put back',
  suspend: 'Suspended',
  lift: 'Lifted a suspension',
  grantPlan: 'Granted a plan',
  revokePlan: 'Revoked a plan',
  verify: 'Verified',
  unverify: 'Removed the verified mark',
  appoint: 'Named an administrator',
  standDown: 'Removed an administrator',
} as const;
export type AdminAction = keyof typeof ADMIN_ACTIONS;
