export { ReportsScreen as default } from '@/features/admin/reports-screen';
