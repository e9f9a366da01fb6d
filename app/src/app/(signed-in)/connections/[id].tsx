export { ContactScreen as default } from '@/features/connections/contact-detail';
