export { TermsScreen as default } from '@/features/site/page-screens';
