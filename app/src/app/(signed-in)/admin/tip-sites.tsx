export { AdminTipSitesScreen as default } from '@/features/admin/tip-sites-screen';
