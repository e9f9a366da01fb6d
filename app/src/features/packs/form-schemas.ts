import { PackFields } from '@treejobs/domain/packs/contract';

export const formSchemas = { Pack: PackFields };
