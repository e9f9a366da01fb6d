export { PacksScreen as default } from '@/features/packs/packs-screen';
