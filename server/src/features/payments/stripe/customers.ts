import type Stripe from 'stripe';
import type { Db } from '../../../platform/database/database';
import { emailOf } from '../../accounts/people';
import { unlessMissing } from './client';

/** A customer is always a person, because the portal shows their card, address and invoices. */
export async function findCustomer(db: Db, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('stripeCustomers')
    .select('id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row?.id;
}

/** Stripe sends receipts to the address that it has, so that is brought up to date too. */
export async function ensureCustomer(db: Db, stripe: Stripe, userId: string): Promise<string> {
  const email = await emailOf(db, userId);
  const known = await findCustomer(db, userId);
  if (known) return (await stripe.customers.update(known, { email })).id;

  const { id } = await stripe.customers.create({ email });
  const kept = await db
    .insertInto('stripeCustomers')
    .values({ id, userId })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ userId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (kept.id !== id) await stripe.customers.del(id);
  return kept.id;
}

/** Deleting a customer cancels their subscriptions and removes their cards. */
export async function closeCustomer(db: Db, stripe: Stripe, customerId: string): Promise<void> {
  await stripe.customers.del(customerId).catch(unlessMissing);
  await db.deleteFrom('stripeCustomers').where('id', '=', customerId).execute();
}
