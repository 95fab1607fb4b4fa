export { OwnProfileScreen as default } from '@/screens/profile/own_profile_screen';
