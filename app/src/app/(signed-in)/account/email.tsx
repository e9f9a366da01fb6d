export { ChangeEmailScreen as default } from '@/features/privacy/change-email-screen';
