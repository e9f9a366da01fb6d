export { CorrectTipSiteScreen as default } from '@/features/tip-sites/site-form-screens';
