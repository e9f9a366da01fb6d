import { byPermission, type Permissions } from '@treejobs/domain/businesses/permissions';
import { type Feature, featuresOf, type Tier } from '@treejobs/domain/entitlements/tiers';
import type { Point } from '@treejobs/domain/geo/distance';
import { HOUR_MS } from '../../platform/clock';
import { isDiskFull } from '../../platform/disk';
import type { Services } from '../../services';
import { SESSION_IDLE_MS } from '../accounts/sessions';
import { bestPlan } from '../entitlements/live-plans';

export interface Caller {
  id: string;
  sessionId: string;
  /** Null until profile setup. */
  home: Point | null;
  tier: Tier;
  features: Feature[];
  business: { id: string; isOwner: boolean; permissions: Permissions } | null;
}

type Needs = Pick<Services, 'db' | 'clock' | 'config' | 'sessions'>;

/** Reads the session, seat and plan on every request, so that losing any of them takes effect at once. */
export async function identifyCaller(services: Needs, token: string): Promise<Caller | undefined> {
  const sessionId = await services.sessions.verify(token);
  return sessionId ? callerOfSession(services, sessionId) : undefined;
}

export async function callerOfSession(services: Needs, sessionId: string): Promise<Caller | undefined> {
  const { db, clock, config } = services;
  const now = clock.now();
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('teamMembers as seat', 'seat.userId', 'users.id')
    .leftJoin('businesses', 'businesses.id', 'seat.businessId')
    .select([
      'users.id',
      'users.lat',
      'users.lng',
      'sessions.lastSeenAt',
      'seat.businessId',
      'businesses.ownerId',
    ])
    .select(['seat.postJobs', 'seat.manageApplicants', 'seat.message', 'seat.editCredentials'])
    .select(({ ref }) =>
      bestPlan(services, ref('users.id'), ref('seat.businessId')).select('entitlements.tier').as('tier'),
    )
    .where('sessions.id', '=', sessionId)
    .where('sessions.lastSeenAt', '>', now - SESSION_IDLE_MS)
    .executeTakeFirst();
  if (!row) return undefined;

  // Hourly is close enough for an idle limit counted in days, and spares most reads a write.
  if (now - row.lastSeenAt > HOUR_MS) {
    const seen = db.updateTable('sessions').set({ lastSeenAt: now }).where('id', '=', sessionId);
    // People can still read while the disk is full.
    await seen.execute().catch((error) => isDiskFull(error) || Promise.reject(error));
  }

  const tier = row.tier ?? 'free';
  const isOwner = row.ownerId === row.id;
  const permissions = byPermission((permission) => isOwner || row[permission] === 1);
  return {
    id: row.id,
    sessionId,
    home: row.lat === null || row.lng === null ? null : { lat: row.lat, lng: row.lng },
    tier,
    features: featuresOf(tier, config.isWorkSeekingFree),
    business: row.businessId === null ? null : { id: row.businessId, isOwner, permissions },
  };
}
