import type { KitCategory, ListingMode, ListingStatus, PriceUnit } from '@treejobs/domain/listings/kinds';
import type { Position } from '../../nearby/position';
import type { Signature } from '../../nearby/words';
import type { Instant } from '../columns';

export interface ListingTables {
  /** The position and district are the outward code's. Where the kit is kept is in `postcode` alone. */
  listings: Position &
    Signature & {
      id: string;
      ownerId: string;
      status: ListingStatus;
      category: KitCategory;
      mode: ListingMode;
      title: string;
      description: string;
      pricePence: number;
      priceUnit: PriceUnit;
      postcode: string;
      district: string;
      words: string;
      listedAt: Instant;
      createdAt: Instant;
    };
  /** The photo at position 0 is the cover. */
  listingPhotos: { listingId: string; position: number; photoId: string };
}
