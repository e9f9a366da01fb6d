/** What an owner may let a team member do. The owner may always do all four. */
export const PERMISSIONS = {
  postJobs: 'Post jobs',
  manageApplicants: 'Manage applicants',
  message: 'Message',
  editCredentials: 'Edit credentials',
} as const;
export type Permission = keyof typeof PERMISSIONS;
export type Permissions = Record<Permission, boolean>;
