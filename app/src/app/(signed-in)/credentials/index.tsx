export { CredentialsScreen as default } from '@/features/credentials/credentials-screen';
