export { VerifyScreen as default } from '@/features/accounts/register-screens';
