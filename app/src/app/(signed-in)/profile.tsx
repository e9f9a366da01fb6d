export { EditProfileScreen as default } from '@/features/accounts/edit-profile-screen';
