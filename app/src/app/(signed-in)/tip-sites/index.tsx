export { TipSitesScreen as default } from '@/features/tip-sites/tip-sites-screen';
