export { ComposeScreen as default } from '@/features/posts/compose-screen';
