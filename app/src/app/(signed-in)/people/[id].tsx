export { ProfileScreen as default } from '@/features/directory/profile-screen';
