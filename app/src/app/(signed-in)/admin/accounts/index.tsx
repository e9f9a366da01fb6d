export { AccountsScreen as default } from '@/features/admin/accounts-screen';
