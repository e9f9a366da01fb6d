import { type Kysely, sql } from 'kysely';

const INDEXES = {
  // The administrators' numbers.
  publishedJobsByBusiness: sql`jobs ("businessId", "endDate") where status = 'published' and "isFull" = 0`,
  tipSitesByVerification: sql`"tipSites" (verified, "createdAt", id) where "isTakenDown" = 0`,
  reportsByAge: sql`reports ("createdAt")`,
  entitlementsByUser: sql`entitlements ("userId", "businessId", "expiresAt", source, tier)`,
  // The sweeps and the daily jobs.
  sessionsByUse: sql`sessions ("lastSeenAt")`,
  grantsByExpiry: sql`entitlements ("expiresAt") where source = 'grant'`,
  subscriptionsByEnd: sql`subscriptions (until)`,
};

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema.dropIndex('entitlementsByUser').execute();
  for (const [name, definition] of Object.entries(INDEXES)) {
    await sql`create index ${sql.id(name)} on ${definition}`.execute(db);
  }
}
