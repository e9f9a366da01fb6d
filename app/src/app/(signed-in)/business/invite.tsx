export { InviteScreen as default } from '@/features/teams/invite-screen';
