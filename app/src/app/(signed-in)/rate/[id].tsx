export { RateScreen as default } from '@/features/ratings/rate-screen';
