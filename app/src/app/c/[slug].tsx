export { PublicCardScreen as default } from '@/features/businesses/public-card-screen';
