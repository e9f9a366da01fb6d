import { RatingFields } from '@treejobs/domain/ratings/contract';

export const formSchemas = { RatingFields };
