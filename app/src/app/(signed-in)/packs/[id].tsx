export { PackScreen as default } from '@/features/packs/pack-detail';
