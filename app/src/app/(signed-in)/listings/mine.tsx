export { MyListingsScreen as default } from '@/features/listings/my-listings-screen';
