import type { paymentContract } from '@treejobs/domain/payments/contract';
import { BUSINESS, connectProviders, type Providers, SUBSCRIBER } from '../../payments/providers';
import type { TestServer } from '../../test-server';
import type { AccessCases } from '../cases';
import { type Cast, type Role, SIGNED_IN, WORKER } from '../cast';

const connected = new Map<TestServer, Promise<Providers>>();

export function providers(server: TestServer): Promise<Providers> {
  const mocks = connected.get(server) ?? connectProviders(server);
  connected.set(server, mocks);
  return mocks;
}

const mayBuyBusiness = {
  allowed: ['free', 'stranger', 'otherBusiness', ...WORKER, 'owner', 'lapsedOwner'] as Role[],
  refused: { not_permitted: ['poster', 'manager'] as Role[] },
};

/** The owner pays, so nobody else in the team has a portal. */
async function ownerPays({ owner }: Cast, server: TestServer) {
  await (await providers(server)).buy('stripe', owner, BUSINESS);
  return {};
}

const everyoneBut = (...roles: Role[]) => SIGNED_IN.filter((role) => !roles.includes(role));

export const cases: AccessCases<typeof paymentContract> = {
  'GET /payments/subscriptions': { allowed: SIGNED_IN },
  'POST /payments/restore': { allowed: SIGNED_IN },
  'POST /payments/checkout': {
    request: (_, server) => providers(server).then(() => ({ body: BUSINESS })),
    ...mayBuyBusiness,
  },
  'POST /payments/store-check': {
    request: (_, server) => providers(server).then(() => ({ body: { store: 'apple', ...BUSINESS } })),
    ...mayBuyBusiness,
  },
  'POST /payments/portal': {
    request: ownerPays,
    allowed: ['owner', 'lapsedOwner'],
    refused: { conflict: everyoneBut('owner', 'lapsedOwner') },
  },
  'POST /payments/receipts': {
    async request({ worker }, server) {
      const { receipt } = await (await providers(server)).buy('google', worker, SUBSCRIBER);
      return { body: { store: 'google', receipt } };
    },
    allowed: WORKER,
    refused: { conflict: everyoneBut(...WORKER) },
  },
};
