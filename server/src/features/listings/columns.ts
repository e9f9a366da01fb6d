import { toPin } from '@treejobs/domain/geo/distance';
import { KIT_CATEGORIES, LISTING_MODES } from '@treejobs/domain/listings/kinds';
import type { PostcodeLookup } from '@treejobs/domain/postcodes/lookup';
import type { Row } from '../../platform/database/database';
import { toPosition } from '../../platform/nearby/position';
import { toSearchText, toSignature } from '../../platform/nearby/words';
import { locate, locateOutward } from '../postcodes/locate';

/**
 * Kit is stolen from yards, so the yard's own coordinates are never stored. Everything that a search
 * reads, orders by or puts in a cursor comes from the centre of the outward code.
 */
export async function placeColumns(postcodes: PostcodeLookup, typed: string) {
  const { postcode } = await locate(postcodes, typed);
  const centre = await locateOutward(postcodes, postcode);
  return { postcode, district: centre.district, ...toPosition(toPin(centre)) };
}

type Worded = Pick<Row<'listings'>, 'title' | 'category' | 'mode' | 'district' | 'description'>;

/** The postcode is left out, or a search could test guesses at it. */
export function wordColumns({ title, category, mode, district, description }: Worded) {
  const words = toSearchText(
    [title, KIT_CATEGORIES[category], LISTING_MODES[mode], district, description].join(' '),
  );
  return { words, ...toSignature(words) };
}
