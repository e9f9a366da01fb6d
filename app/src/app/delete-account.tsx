export { PublicDeletionScreen as default } from '@/features/privacy/delete-screens';
