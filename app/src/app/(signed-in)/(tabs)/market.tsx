export { MarketScreen as default } from '@/features/listings/market-screen';
