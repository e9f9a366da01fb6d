export { ChangePasswordScreen as default } from '@/features/accounts/password-screens';
