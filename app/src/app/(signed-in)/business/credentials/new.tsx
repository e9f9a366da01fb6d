export { NewBusinessCredentialScreen as default } from '@/features/credentials/business-screens';
