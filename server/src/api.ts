import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { createGate } from './features/access/gate';
import { accountHandlers } from './features/accounts/routes';
import { applicationRelations } from './features/applications/relations';
import { applicationHandlers } from './features/applications/routes';
import { businessRelations } from './features/businesses/relations';
import { businessHandlers } from './features/businesses/routes';
import { credentialRelations } from './features/credentials/relations';
import { credentialHandlers } from './features/credentials/routes';
import { entitlementHandlers } from './features/entitlements/routes';
import { jobRelations } from './features/jobs/relations';
import { jobHandlers } from './features/jobs/routes';
import { mediaRelations } from './features/media/relations';
import { mediaHandlers } from './features/media/routes';
import { postcodeHandlers } from './features/postcodes/routes';
import { siteHandlers } from './features/site/routes';
import { isProduction } from './platform/config';
import { mountContract } from './platform/http/mount';
import type { Services } from './services';

/** Joins the features to the contract. A route or relation that nothing implements fails to compile. */
export async function mountApi(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(multipart);
  mountContract(app, {
    isProduction: isProduction(services.config),
    gate: createGate(services, {
      ...businessRelations,
      ...mediaRelations(services),
      ...credentialRelations(services),
      ...jobRelations(services),
      ...applicationRelations(services),
    }),
    handlers: {
      ...siteHandlers(services),
      ...accountHandlers(services),
      ...businessHandlers(services),
      ...entitlementHandlers(services),
      ...postcodeHandlers(services),
      ...mediaHandlers(services),
      ...credentialHandlers(services),
      ...jobHandlers(services),
      ...applicationHandlers(services),
    },
  });
}
