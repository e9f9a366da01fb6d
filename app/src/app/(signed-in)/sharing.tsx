export { SharingScreen as default } from '@/features/crew/sharing-screen';
