export { EditCardScreen as default } from '@/features/businesses/edit-card-screen';
