export { PackFormScreen as default } from '@/features/packs/pack-form';
