export { OverviewScreen as default } from '@/features/admin/overview-screen';
