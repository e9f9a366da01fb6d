export { InviteScreen as default } from '@/features/staffing/invite-screen';
