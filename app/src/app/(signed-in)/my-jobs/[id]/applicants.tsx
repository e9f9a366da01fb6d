export { ApplicantsScreen as default } from '@/features/applications/applicants-screen';
