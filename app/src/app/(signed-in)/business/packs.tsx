export { BusinessPacksScreen as default } from '@/features/packs/packs-screen';
