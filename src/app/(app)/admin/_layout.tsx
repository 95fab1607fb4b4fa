export { AdminLayout as default } from '@/screens/admin/admin_layout';
