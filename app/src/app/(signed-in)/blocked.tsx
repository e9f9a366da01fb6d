export { BlockedScreen as default } from '@/features/moderation/blocked-screen';
