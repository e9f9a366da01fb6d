import type { PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import { outwardOf } from '@treejobs/domain/postcodes/shape';
import { invalidInput } from '../../platform/http/refusal';

/** The columns that a record with a place stores, or an error beside its postcode field. */
export async function locate(postcodes: PostcodeLookup, typed: string) {
  const result = await postcodes.find(typed);
  if (!result.found) throw invalidInput({ field: 'postcode', message: result.message });
  const { postcode, latitude, longitude, admin_district } = result.record;
  return { postcode, lat: latitude, lng: longitude, district: admin_district };
}

/** The centre of a postcode's outward code, for what must not give its address away. */
export async function locateOutward(postcodes: PostcodeLookup, typed: string) {
  return locate(postcodes, outwardOf((await locate(postcodes, typed)).postcode));
}
