export { MenuImportScreen as default } from '@/screens/venue_management/menu_import_screen';
