export { ContactScreen as default } from '@/features/site/page-screens';
