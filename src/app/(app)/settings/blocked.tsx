export { BlockedUsersScreen as default } from '@/screens/settings/blocked_users_screen';
