export { NewTipSiteScreen as default } from '@/features/tip-sites/site-form-screens';
