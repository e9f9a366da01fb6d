export { MyJobsScreen as default } from '@/features/jobs/my-jobs-screen';
