export { SocialScreen as default } from '@/screens/social/social_screen';
