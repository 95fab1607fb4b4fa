export { NewPostScreen as default } from '@/screens/new_post/new_post_screen';
