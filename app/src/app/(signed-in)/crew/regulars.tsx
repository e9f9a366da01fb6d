export { RegularsScreen as default } from '@/features/crew/regulars-screen';
