export { MyQrScreen as default } from '@/features/connections/my-qr-screen';
