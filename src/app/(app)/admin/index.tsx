export { AdminScreen as default } from '@/screens/admin/admin_screen';
