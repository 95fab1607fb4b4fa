export { RolesScreen as default } from '@/screens/admin/roles_screen';
