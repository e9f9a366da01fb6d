export { TakenDownScreen as default } from '@/features/admin/taken-down-screen';
