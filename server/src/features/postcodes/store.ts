import type { PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import type { Config } from '../../platform/config';

export async function openPostcodes(_config: Config): Promise<PostcodeLookup> {
  return {} as never; // UNWRITTEN
}
