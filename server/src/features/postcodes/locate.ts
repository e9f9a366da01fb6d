import type { PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { invalidInput } from '../../platform/http/refusal';

/** The columns that a record with a place stores, or an error beside its postcode field. */
export async function locate(postcodes: PostcodeLookup, typed: string) {
  const result = await postcodes.find(typed);
  if (!result.found) throw invalidInput({ field: 'postcode', message: result.message });
  const { postcode, latitude, longitude, admin_district } = result.record;
  return { postcode, lat: latitude, lng: longitude, district: admin_district };
}
