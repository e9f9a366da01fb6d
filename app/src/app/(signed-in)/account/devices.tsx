export { DevicesScreen as default } from '@/features/privacy/devices-screen';
