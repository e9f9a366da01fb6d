export { SiteHistoryScreen as default } from '@/features/tip-sites/history-screen';
