export { JoinScreen as default } from '@/features/teams/join-screen';
