export { AuditsScreen as default } from '@/features/audits/audits-screen';
