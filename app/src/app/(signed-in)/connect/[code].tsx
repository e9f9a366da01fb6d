export { InviteScreen as default } from '@/features/connections/invite-screen';
