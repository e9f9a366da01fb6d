export { BusinessCredentialsScreen as default } from '@/features/credentials/business-screens';
