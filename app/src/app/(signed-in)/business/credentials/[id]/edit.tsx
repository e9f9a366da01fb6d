export { EditBusinessCredentialScreen as default } from '@/features/credentials/business-screens';
