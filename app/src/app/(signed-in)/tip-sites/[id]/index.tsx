export { TipSiteScreen as default } from '@/features/tip-sites/site-detail';
