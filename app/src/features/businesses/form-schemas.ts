import { BusinessName } from '@treejobs/domain/businesses/contract';

export const formSchemas = { BusinessName };
