import { CpdFields } from '@treejobs/domain/cpd/contract';

export const formSchemas = { CpdEntry: CpdFields };
