export { ScanScreen as default } from '@/features/connections/scan-screen';
