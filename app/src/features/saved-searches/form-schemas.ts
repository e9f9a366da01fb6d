import { SearchSettings } from '@treejobs/domain/saved-searches/contract';

export const formSchemas = { SearchSettings };
