export { PrivacyScreen as default } from '@/features/site/page-screens';
