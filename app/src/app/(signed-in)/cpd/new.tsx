export { NewEntryScreen as default } from '@/features/cpd/entry-screens';
