export { OwnStaffScreen as default } from '@/features/audits/own-staff-screen';
