export { PostScreen as default } from '@/screens/posts/post_screen';
