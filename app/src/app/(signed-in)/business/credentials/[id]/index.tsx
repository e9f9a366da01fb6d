export { BusinessCredentialScreen as default } from '@/features/credentials/business-screens';
