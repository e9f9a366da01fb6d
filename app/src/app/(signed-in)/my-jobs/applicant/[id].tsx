export { ApplicantScreen as default } from '@/features/applications/applicant-detail';
