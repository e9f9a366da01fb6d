export { BriefScreen as default } from '@/features/staffing/brief-screen';
