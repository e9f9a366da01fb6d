import { BusinessName, CardFields } from '@treejobs/domain/businesses/contract';

export const formSchemas = { BusinessName, CardFields };
