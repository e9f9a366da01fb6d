export { AccountScreen as default } from '@/features/privacy/account-screen';
