import { describePrice } from '@treejobs/domain/listings/price';
import type { Db } from '../../platform/database/database';
import { photoUrl } from '../media/attach';

export interface ListingQuote {
  sellerId: string;
  title: string;
  priceText: string;
  photoUrl: string | null;
}

/** What a message says of the listing that it is about. Nothing, once that has been withdrawn. */
export async function listingQuote(db: Db, id: string): Promise<ListingQuote | undefined> {
  const listing = await db
    .selectFrom('listings')
    .leftJoin('listingPhotos', (join) => join.onRef('listingId', '=', 'id').on('position', '=', 0))
    .select(['ownerId', 'title', 'pricePence', 'priceUnit', 'photoId'])
    .where((row) => row.and({ id, status: 'active' }))
    .executeTakeFirst();
  return (
    listing && {
      sellerId: listing.ownerId,
      title: listing.title,
      priceText: describePrice(listing),
      photoUrl: photoUrl(listing.photoId),
    }
  );
}
