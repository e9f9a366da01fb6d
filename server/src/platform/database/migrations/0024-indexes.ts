import type { Kysely } from 'kysely';

const INDEXES: Record<string, [table: string, ...columns: string[]]> = {
  // Deleting an account looks for its rows by each of these.
  businessesByOwner: ['businesses', 'ownerId'],
  connectionInvitesByUser: ['connectionInvites', 'usedById'],
  tipSitesByAdder: ['tipSites', 'addedBy'],
  // Someone's bookings, without reading their other applications.
  applicationsByStatus: ['applications', 'applicantId', 'status', 'jobId'],
  jobAlertsByUser: ['jobAlerts', 'userId', 'createdAt', 'jobId'],
  // The administrators' lists, and their counts of the last week.
  usersByCreation: ['users', 'createdAt', 'id', 'displayName', 'email'],
  businessesByCreation: ['businesses', 'createdAt', 'id'],
  applicationsByAge: ['applications', 'createdAt'],
  jobsByAge: ['jobs', 'publishedAt'],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const [name, [table, ...columns]] of Object.entries(INDEXES)) {
    await db.schema.createIndex(name).on(table).columns(columns).execute();
  }
}
