export { BusinessDetailScreen as default } from '@/features/businesses/business-detail';
