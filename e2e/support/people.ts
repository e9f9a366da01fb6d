import { randomUUID } from 'node:crypto';
import { createClient } from '@treejobs/domain/api/client';
import { addDays, londonDay } from '@treejobs/domain/dates/calendar-day';
import type { Site } from './site';

export const PASSWORD = 'three wet larch logs';

export const inDays = (days: number) => addDays(londonDay(Date.now()), days);

/** Set-up goes through the public API, as any client's would. */
export async function freeMember(site: Site, profile = {}) {
  const email = `${randomUUID()}@example.com`;
  const anyone = createClient({ origin: site.url });
  const { challengeId } = await anyone('POST /auth/register', {
    body: { email, password: PASSWORD, acceptTerms: true },
  });
  const { token } = await anyone('POST /auth/verify', {
    body: { challengeId, code: await site.codeSentTo(email) },
  });
  const api = createClient({ origin: site.url, token });
  const me = await api('PATCH /me', {
    body: {
      accountType: 'worker',
      displayName: 'Wyn Worker',
      tradeRoles: ['climber'],
      postcode: 'SY23 1AA',
      ...profile,
    },
  });
  return { ...me, token, api };
}
export type Person = Awaited<ReturnType<typeof freeMember>>;

export async function subscriber(site: Site, profile = {}): Promise<Person> {
  const person = await freeMember(site, profile);
  await person.api('POST /entitlements/test-purchase', { body: { tier: 'subscriber', period: 'monthly' } });
  return person;
}

export async function owner(site: Site, name = 'Ystwyth Trees'): Promise<Person> {
  const person = await freeMember(site, { accountType: 'business', displayName: 'Olwen Owner' });
  const business = await person.api('POST /businesses', { body: { name } });
  await person.api('POST /entitlements/test-purchase', { body: { tier: 'business', period: 'monthly' } });
  return { ...person, businessId: business.id };
}

export function postJob(hirer: Person, fields = {}) {
  return hirer.api('POST /jobs', {
    body: {
      title: 'Ash dismantle over a barn',
      description: 'Dieback, so rigged from the oak next door.',
      sector: 'domestic',
      jobType: 'dismantle',
      employmentType: 'dayRate',
      experience: 'mid',
      postcode: 'SY23 1AA',
      startDate: inDays(5),
      endDate: inDays(6),
      budgetPence: 22_000,
      budgetUnit: 'day',
      status: 'published',
      ...fields,
    },
  });
}

export function apply(worker: Person, job: { id: string }, message = 'Available Monday') {
  return worker.api('POST /jobs/{id}/applications', { params: { id: job.id }, body: { message } });
}
