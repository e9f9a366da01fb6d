export { EditEntryScreen as default } from '@/features/cpd/entry-screens';
