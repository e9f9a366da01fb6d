export { CrewScreen as default } from '@/features/crew/crew-screen';
