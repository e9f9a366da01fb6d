export { CloseBusinessScreen as default } from '@/features/privacy/close-business-screen';
