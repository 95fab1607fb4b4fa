export { UserProfileScreen as default } from '@/screens/profile/user_profile_screen';
