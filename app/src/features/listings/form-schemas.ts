import { typedPounds } from '@treejobs/domain/api/fields';
import { ListingFields } from '@treejobs/domain/listings/contract';

export const formSchemas = { Listing: ListingFields.merge({ pricePence: typedPounds }) };
