import { randomUUID } from 'node:crypto';
import type { Permissions } from '@treejobs/domain/businesses/permissions';
import type { PaidTier } from '@treejobs/domain/entitlements/tiers';
import { DAY_MS } from '../platform/clock';
import { toFlag } from '../platform/database/columns';
import type { TestServer } from './test-server';

export const ABERYSTWYTH = { postcode: 'SY23 1AA', district: 'Ceredigion', lat: 52.41, lng: -4.08 };

/**
 * Set-up writes straight to the database, which spares each test a password hash and an email.
 * After moving the clock more than 30 days, `signInAgain`.
 */
export async function addMember(server: TestServer, displayName = 'Test Member') {
  const { db, clock, sessions } = server.services;
  const id = randomUUID();
  const email = `${id}@example.com`;
  const profile = { accountType: 'worker', displayName, tradeRoles: '["climber"]', ...ABERYSTWYTH } as const;
  await db
    .insertInto('users')
    .values({ id, email, passwordHash: '', ...profile, termsAcceptedAt: clock.now(), createdAt: clock.now() })
    .execute();

  const signIn = async () => {
    const token = await sessions.start(db, id);
    return { token, api: server.client(token) };
  };
  const member = {
    id,
    email,
    ...(await signIn()),
    async signInAgain() {
      Object.assign(member, await signIn());
    },
  };
  return member;
}
export type Member = Awaited<ReturnType<typeof addMember>>;

async function addPlan(server: TestServer, userId: string, businessId: string | null, tier: PaidTier) {
  const { db, clock } = server.services;
  const term = { period: 'yearly', expiresAt: clock.now() + 365 * DAY_MS, createdAt: clock.now() } as const;
  await db
    .insertInto('entitlements')
    .values({ id: randomUUID(), userId, businessId, tier, source: 'test', ...term })
    .execute();
}

export async function addSubscriber(server: TestServer, displayName?: string) {
  const member = await addMember(server, displayName);
  await addPlan(server, member.id, null, 'subscriber');
  return member;
}

async function seat(server: TestServer, userId: string, businessId: string, granted: Partial<Permissions>) {
  await server.services.db
    .insertInto('teamMembers')
    .values({
      userId,
      businessId,
      postJobs: toFlag(granted.postJobs ?? false),
      manageApplicants: toFlag(granted.manageApplicants ?? false),
      message: toFlag(granted.message ?? false),
      editCredentials: toFlag(granted.editCredentials ?? false),
      joinedAt: server.services.clock.now(),
    })
    .execute();
}

/** The owner of a new business that is on the Business plan. */
export async function addOwner(server: TestServer, name = 'Test Trees Ltd') {
  const { db, clock } = server.services;
  const member = await addMember(server, 'Test Owner');
  const businessId = randomUUID();
  await db
    .insertInto('businesses')
    .values({ id: businessId, name, ownerId: member.id, cardSlug: businessId, createdAt: clock.now() })
    .execute();
  await seat(server, member.id, businessId, {});
  await addPlan(server, member.id, businessId, 'business');
  return Object.assign(member, { businessId });
}
export type Owner = Awaited<ReturnType<typeof addOwner>>;

export async function addTeamMember(
  server: TestServer,
  { businessId }: Owner,
  granted: Partial<Permissions>,
) {
  const member = await addMember(server, 'Test Team Member');
  await seat(server, member.id, businessId, granted);
  return Object.assign(member, { businessId });
}

/** Ends every plan that this person bought. */
export async function lapse(server: TestServer, { id }: Member) {
  const { db, clock } = server.services;
  await db.updateTable('entitlements').set({ expiresAt: clock.now() }).where('userId', '=', id).execute();
}
