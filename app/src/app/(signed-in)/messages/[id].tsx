export { ThreadScreen as default } from '@/features/messages/messages-screen';
