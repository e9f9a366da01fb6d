import type { ListingCard } from '@treejobs/domain/listings/contract';
import { PRICE_UNITS } from '@treejobs/domain/listings/kinds';
import { formatPence } from '@treejobs/domain/money/pence';
import { Text } from '@/ui/text';

export function Price({ listing, isLarge }: { listing: ListingCard; isLarge?: boolean }) {
  return (
    <Text variant={isLarge ? 'body' : 'detail'} colour="inkSoft">
      <Text variant={isLarge ? 'display' : 'title'} colour="brand">
        {formatPence(listing.pricePence)}
      </Text>
      {listing.priceUnit !== 'total' && ` ${PRICE_UNITS[listing.priceUnit]}`}
    </Text>
  );
}
