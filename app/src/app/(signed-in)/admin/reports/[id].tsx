export { ReportScreen as default } from '@/features/admin/report-detail';
