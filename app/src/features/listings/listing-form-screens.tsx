import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/features/accounts/me';
import { EmptyState } from '@/ui/empty-state';
import { FreshRecord } from '@/ui/form/fresh-record';
import { Screen } from '@/ui/screen';
import { ListingForm } from './listing-form';

export function NewListingScreen() {
  const { postcode } = useMe();
  return (
    <Screen title="List kit" parent="/market">
      <ListingForm start={{ postcode }} />
    </Screen>
  );
}

export function EditListingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  return (
    <Screen title="Edit listing" parent={`/listings/${id}`}>
      <FreshRecord route="GET /listings/{id}" id={id}>
        {(listing) =>
          listing.ownerId === me.id ? (
            <ListingForm start={listing} />
          ) : (
            <EmptyState icon="search" title="Not available" message="That listing is someone else's." />
          )
        }
      </FreshRecord>
    </Screen>
  );
}
