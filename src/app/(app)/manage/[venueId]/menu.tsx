export { MenuEditorScreen as default } from '@/screens/venue_management/menu_editor_screen';
