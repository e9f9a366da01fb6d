import { accountContract } from '../accounts/contract';
import { applicationContract } from '../applications/contract';
import { businessContract } from '../businesses/contract';
import { credentialContract } from '../credentials/contract';
import { entitlementContract } from '../entitlements/contract';
import { jobContract } from '../jobs/contract';
import { mediaContract } from '../media/contract';
import { postcodeContract } from '../postcodes/contract';
import { siteContract } from '../site/contract';

/** Every route of the API. Validation, the access gate, the typed client and OpenAPI all read this. */
export const contract = {
  ...siteContract,
  ...accountContract,
  ...businessContract,
  ...entitlementContract,
  ...postcodeContract,
  ...mediaContract,
  ...credentialContract,
  ...jobContract,
  ...applicationContract,
};

export type Contract = typeof contract;
export type RouteKey = keyof Contract;

export type ResponseOf<Key extends RouteKey> = Contract[Key] extends { response: { infer: infer Body } }
  ? Body
  : undefined;
