export { MyApplicationsScreen as default } from '@/features/applications/my-applications-screen';
