export { ExportsScreen as default } from '@/screens/admin/exports_screen';
