export { ForgotPasswordScreen as default } from '@/features/accounts/password-screens';
