export { AccountScreen as default } from '@/screens/agent/account_screen';
