export { StoryScreen as default } from '@/screens/posts/story_screen';
