export { CpdScreen as default } from '@/features/cpd/cpd-screen';
