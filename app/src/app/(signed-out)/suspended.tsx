export { SuspendedScreen as default } from '@/features/privacy/suspended-screen';
