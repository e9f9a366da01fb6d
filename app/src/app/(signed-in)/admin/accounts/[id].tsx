export { AccountScreen as default } from '@/features/admin/account-detail';
